import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {TextInput} from 'react-native-paper';
import {AppText} from './AppText';

/** The label stands above, because Paper's floating one is cut off when the text is large. */
export const TextField = ({
  label,
  ...props
}: Omit<ComponentProps<typeof TextInput>, 'label'> & {label: string}) => (
  <View>
    <AppText aria-hidden size="small" tone="muted">
      {label}
    </AppText>
    <TextInput
      mode="outlined"
      aria-label={label}
      autoCorrect={false}
      autoComplete="off"
      disableFullscreenUI
      {...props}
    />
  </View>
);
