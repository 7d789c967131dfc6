import {codegenNativeCommands} from 'react-native';
import type {TextFieldWriter} from '../../models/device';

type InputCommands = {
  setTextAndSelection(
    input: object,
    eventCount: number,
    text: string,
    from: number,
    to: number,
  ): void;
};

// The command behind TextInput's own clear(), on both platforms.
const commands = codegenNativeCommands<InputCommands>({supportedCommands: ['setTextAndSelection']});

export const textField: TextFieldWriter = {
  mayDropWrites: true,
  write: (input, text, selectFrom, eventCount) =>
    commands.setTextAndSelection(input, eventCount, text, selectFrom, text.length),
};
