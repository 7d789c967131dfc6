import {View} from 'react-native';
import {TextInput, type TextInputProps} from 'react-native-paper';
import {AppText} from './AppText';

/** The label stands above, because Paper's floating one is cut off when the text is large. */
export const TextField = ({label, ...props}: Omit<TextInputProps, 'label'> & {label: string}) => (
  <View>
    <AppText aria-hidden size="small" tone="muted">
      {label}
    </AppText>
    <TextInput
      mode="outlined"
      aria-label={label}
      autoCorrect={false}
      autoComplete="off"
      {...props}
    />
  </View>
);
