import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {inPortal} from '../ui/AppDialog';
import {Confirmation} from '../app/ConfirmDialog';
import {Notice} from '../ui/Notice';
import {useServices} from '../app/services-context';
import {TextField} from '../ui/TextField';

// The same in every language.
const CONFIRMING_WORD = 'DELETE';

const ClearDialog = inPortal((props: {onConfirm: () => Promise<void>; onDismiss: () => void}) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  return (
    <Confirmation
      {...props}
      title={t('settings.clear')}
      body={t('settings.clearBody')}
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

export const ClearAllData = ({onCleared}: {onCleared: () => void}) => {
  const {t} = useTranslation();
  const {logs, exporter} = useServices();
  const [step, setStep] = useState<'asking' | 'cleared' | 'exportsLeft'>();

  const clear = async () => {
    await logs.clearAll();
    onCleared();
    await exporter.clear().then(
      () => setStep('cleared'),
      () => setStep('exportsLeft'),
    );
  };

  return (
    <View style={layout.block}>
      <ActionButton kind="danger" label={t('settings.clear')} onPress={() => setStep('asking')} />
      {step === 'asking' && <ClearDialog onConfirm={clear} onDismiss={() => setStep(undefined)} />}
      {step === 'cleared' && <Notice kind="success" text={t('settings.cleared')} />}
      {step === 'exportsLeft' && <Notice kind="error" text={t('settings.exportsLeft')} />}
    </View>
  );
};
