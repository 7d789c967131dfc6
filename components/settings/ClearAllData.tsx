import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {EraseDialog} from '../app/EraseDialog';
import {Notice} from '../ui/Notice';
import {useServices} from '../app/services-context';

export const ClearAllData = () => {
  const {t} = useTranslation();
  const {clearAll, exporter} = useServices();
  const [step, setStep] = useState<'asking' | 'cleared' | 'exportsLeft'>();

  const clear = async () => {
    await clearAll();
    await exporter.clear().then(
      () => setStep('cleared'),
      () => setStep('exportsLeft'),
    );
  };

  return (
    <View style={layout.block}>
      <ActionButton kind="danger" label={t('settings.clear')} onPress={() => setStep('asking')} />
      {step === 'asking' && (
        <EraseDialog
          title={t('settings.clear')}
          body={t('settings.clearBody')}
          onConfirm={clear}
          onDismiss={() => setStep(undefined)}
        />
      )}
      {step === 'cleared' && <Notice kind="success" text={t('settings.cleared')} />}
      {step === 'exportsLeft' && <Notice kind="error" text={t('settings.exportsLeft')} />}
    </View>
  );
};
