import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {inPortal} from '../ui/AppDialog';
import {TextField} from '../ui/TextField';
import {Confirmation} from './ConfirmDialog';

// The same in every language.
const CONFIRMING_WORD = 'DELETE';

type Props = {title: string; body: string; onConfirm: () => Promise<void>; onDismiss: () => void};

/** Asks for a typed word before everything is deleted. */
export const EraseDialog = inPortal((props: Props) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  return (
    <Confirmation
      {...props}
      confirmLabel={t('settings.clearConfirm')}
      canConfirm={typed.trim() === CONFIRMING_WORD}>
      <TextField
        label={t('settings.clearField', {word: CONFIRMING_WORD})}
        autoCapitalize="characters"
        value={typed}
        onChangeText={setTyped}
      />
    </Confirmation>
  );
});
