import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {today} from '../../models/day';
import type {Day} from '../../models/entities';
import {layout} from '../../stylesheets';
import {formatDay} from '../../translation/dates';
import {useWrite} from '../app/use-write';
import {ActionButton} from '../ui/ActionButton';
import {AppDialog, inPortal} from '../ui/AppDialog';
import {AppText} from '../ui/AppText';
import {Notice} from '../ui/Notice';
import {useActions} from './use-load-entry';

const NOTICE_HEIGHT = 64;

export const DateQuestion = inPortal((props: {date: Day; waiting: number}) => {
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
  // Held from the start, so that no button moves under the thumb as scans arrive.
  const room = {height: NOTICE_HEIGHT * useWindowDimensions().fontScale ** 2};
  return (
    <AppDialog
      title={t('loadEntry.dateTitle')}
      {...{error, isBusy, actions}}
      onDismiss={() => answer(null)}>
      <View style={layout.block}>
        <AppText>
          {t('loadEntry.dateBody', {date: formatDay(date), today: formatDay(today())})}
        </AppText>
        <View style={room}>
          {waiting > 0 && <Notice kind="info" text={t('loadEntry.waiting', {count: waiting})} />}
        </View>
      </View>
    </AppDialog>
  );
});
