import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {ThemeProvider, useTheme} from 'react-native-paper';
import {Calendar, en, id, registerTranslation} from 'react-native-paper-dates';
import {toDate, toDay, today} from '../../models/day';
import type {Day} from '../../models/entities';
import {ActionButton} from '../ui/ActionButton';
import {AppDialog, inPortal} from '../ui/AppDialog';
import {shielded} from '../ui/DoubleTapGuard';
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
  const {run, isBusy, error} = useWrite();
  // The calendar's own scroll view would spend the first tap on closing the keyboard.
  useEffect(() => Keyboard.dismiss(), []);
  const theme = useTheme();
  // The calendar fades its month's name, which the muted colour is too pale for.
  const calendarTheme = {
    ...theme,
    colors: {...theme.colors, onSurfaceVariant: theme.colors.onSurface},
  };
  const pick = (picked: Day) => run(() => onPick(picked));
  const actions = (
    <>
      {onClear && <ActionButton kind="plain" label={t('calendar.anyDate')} onPress={onClear} />}
      <ActionButton label={t('calendar.today')} onPress={() => pick(today())} />
    </>
  );
  return (
    <AppDialog title={title} error={error} isBusy={isBusy} actions={actions} onDismiss={onDismiss}>
      <View testID="calendar" style={styles.calendar}>
        <ThemeProvider theme={calendarTheme}>
          <Calendar
            mode="single"
            locale={i18n.language}
            startWeekOnMonday
            startYear={2000}
            endYear={2100}
            date={day ? toDate(day) : undefined}
            onChange={shielded(({date}) => date && pick(toDay(date)))}
          />
        </ThemeProvider>
      </View>
    </AppDialog>
  );
});
