import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../stylesheets';
import {useServices} from '../app/services-context';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {Meter} from '../ui/Meter';

type Props = {label: string; fraction: number; onCancel?: () => void};

export const Working = ({label, fraction, onCancel}: Props) => {
  const {t} = useTranslation();
  const {screenLock} = useServices();
  // The work pauses on timers, which stop when the screen goes off.
  useEffect(() => screenLock.stayAwake(), [screenLock]);
  return (
    <View style={layout.stack}>
      <AppText size="bold" aria-live="polite">
        {label}
      </AppText>
      <Meter label={label} fraction={fraction} />
      {onCancel && <ActionButton kind="outlined" label={t('common.cancel')} onPress={onCancel} />}
    </View>
  );
};
