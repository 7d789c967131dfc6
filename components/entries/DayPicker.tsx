import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Calendar, en, id, registerTranslation} from 'react-native-paper-dates';
import {toDate, toDay, today} from '../../models/day';
import type {Day} from '../../models/entities';
import {ActionButton} from '../ui/ActionButton';
import {AppDialog, inPortal} from '../ui/AppDialog';
import {useWrite} from '../app/use-write';

registerTranslation('en', en);
registerTranslation('id', id);

type Props = {
  title: string;
  day: Day | undefined;
  onPick: (day: Day) => Promise<void>;
  /** For a filter, whose date may be left open. */
  onClear?: () => void;
  onDismiss: () => void;
};

// The calendar fills its parent, which has to hold six weeks.
const styles = StyleSheet.create({calendar: {height: 420}});

export const DayPicker = inPortal(({title, day, onPick, onClear, onDismiss}: Props) => {
  const {t, i18n} = useTranslation();
  const {run, error} = useWrite();
  const pick = (picked: Day) => run(() => onPick(picked));
  const actions = (
    <>
      {onClear && <ActionButton kind="plain" label={t('calendar.anyDate')} onPress={onClear} />}
      <ActionButton label={t('calendar.today')} onPress={() => pick(today())} />
    </>
  );
  return (
    <AppDialog title={title} error={error} actions={actions} onDismiss={onDismiss}>
      <View testID="calendar" style={styles.calendar}>
        <Calendar
          mode="single"
          locale={i18n.language}
          startWeekOnMonday
          startYear={2000}
          endYear={2100}
          date={day ? toDate(day) : undefined}
          onChange={({date}) => date && pick(toDay(date))}
        />
      </View>
    </AppDialog>
  );
});
