import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {today} from '../../models/day';
import type {Day} from '../../models/entities';
import {layout} from '../../stylesheets';
import {formatDay} from '../../translation/dates';
import {ActionButton} from '../common/ActionButton';
import {AppDialog, inPortal} from '../common/AppDialog';
import {AppText} from '../common/AppText';
import {useWrite} from '../common/use-write';

type Props = {date: Day; onChoose: (date: Day) => Promise<void>; onDismiss: () => void};

export const StaleDateDialog = inPortal(({date, onChoose, onDismiss}: Props) => {
  const {t} = useTranslation();
  const {run, error} = useWrite();
  const choose = (chosen: Day) => run(() => onChoose(chosen));
  const actions = (
    <>
      <ActionButton
        kind="outlined"
        label={t('loading.keepDate', {date: formatDay(date)})}
        onPress={() => choose(date)}
      />
      <ActionButton
        testID="confirm"
        label={t('loading.useToday')}
        onPress={() => choose(today())}
      />
    </>
  );
  return (
    <AppDialog
      title={t('loading.staleTitle')}
      error={error}
      actions={actions}
      onDismiss={onDismiss}>
      <View style={layout.block}>
        <AppText>
          {t('loading.staleBody', {date: formatDay(date), today: formatDay(today())})}
        </AppText>
      </View>
    </AppDialog>
  );
});
