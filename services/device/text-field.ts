import {codegenNativeCommands, Platform} from 'react-native';
import type {TextFieldWriter} from '../../models/device';

type InputCommands = {
  setTextAndSelection(
    input: object,
    eventCount: number,
    text: string | null,
    from: number,
    to: number,
  ): void;
};

// The command behind TextInput's own clear(), on both platforms.
const commands = codegenNativeCommands<InputCommands>({supportedCommands: ['setTextAndSelection']});

export const textField: TextFieldWriter = {
  mayDropWrites: true,
  write(input, text, selectFrom, eventCount) {
    // Only an empty text resets the word that some Android keyboards are composing.
    if (Platform.OS === 'android') {
      commands.setTextAndSelection(input, eventCount, '', 0, 0);
    }
    commands.setTextAndSelection(input, eventCount, text, selectFrom, text.length);
  },
  select: (input, from, to, eventCount) =>
    commands.setTextAndSelection(input, eventCount, null, from, to),
};
