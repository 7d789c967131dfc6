import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {today} from '../../models/day';
import type {Day} from '../../models/entities';
import {layout} from '../../stylesheets';
import {formatDay} from '../../translation/dates';
import {useWrite} from '../app/use-write';
import {LogRow} from '../entries/LogRow';
import {ActionButton} from '../ui/ActionButton';
import {AppDialog, inPortal} from '../ui/AppDialog';
import {AppText} from '../ui/AppText';
import {Notice} from '../ui/Notice';
import type {Scan} from './store';
import {useActions} from './use-load-entry';

export const DateQuestion = inPortal((props: {date: Day; waiting: Scan[]}) => {
  const {waiting} = props;
  // The answer shows on the screen behind before it is saved.
  const [date] = useState(props.date);
  const {t} = useTranslation();
  const {answerDate} = useActions();
  const {run, isBusy, error} = useWrite();
  const answer = (chosen: Day | null) => run(() => answerDate(chosen));
  const actions = (
    <>
      <ActionButton
        kind="outlined"
        label={t('loadEntry.keepDate', {date: formatDay(date)})}
        onPress={() => answer(date)}
      />
      <ActionButton
        testID="confirm"
        label={t('loadEntry.useToday')}
        onPress={() => answer(today())}
      />
    </>
  );
  const renderItem = ({logNumber}: Scan) => <LogRow isCompact logNumber={logNumber} />;
  return (
    <AppDialog
      title={t('loadEntry.dateTitle')}
      {...{error, isBusy, actions}}
      list={{items: waiting, renderItem}}
      onDismiss={() => answer(null)}>
      <View style={layout.block}>
        <AppText>
          {t('loadEntry.dateBody', {date: formatDay(date), today: formatDay(today())})}
        </AppText>
        {waiting.length > 0 && (
          <Notice kind="info" text={t('loadEntry.waiting', {count: waiting.length})} />
        )}
      </View>
    </AppDialog>
  );
});
