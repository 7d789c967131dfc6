import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {today} from '../../models/day';
import type {Day} from '../../models/entities';
import {layout} from '../../stylesheets';
import {formatDay} from '../../translation/dates';
import {ActionButton} from '../ui/ActionButton';
import {AppDialog, inPortal} from '../ui/AppDialog';
import {AppText} from '../ui/AppText';
import {useWrite} from '../app/use-write';

type Props = {date: Day; onChoose: (date: Day) => Promise<void>; onDismiss: () => void};

export const StaleDateDialog = inPortal(({date, onChoose, onDismiss}: Props) => {
  const {t} = useTranslation();
  const {run, error} = useWrite();
  const choose = (chosen: Day) => run(() => onChoose(chosen));
  const actions = (
    <>
      <ActionButton
        kind="outlined"
        label={t('loadEntry.keepDate', {date: formatDay(date)})}
        onPress={() => choose(date)}
      />
      <ActionButton
        testID="confirm"
        label={t('loadEntry.useToday')}
        onPress={() => choose(today())}
      />
    </>
  );
  return (
    <AppDialog
      title={t('loadEntry.staleTitle')}
      error={error}
      actions={actions}
      onDismiss={onDismiss}>
      <View style={layout.block}>
        <AppText>
          {t('loadEntry.staleBody', {date: formatDay(date), today: formatDay(today())})}
        </AppText>
      </View>
    </AppDialog>
  );
});
