import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {today} from '../../models/day';
import type {Session} from '../../models/entities';
import {GUTTER, layout, themedStyles} from '../../stylesheets';
import {formatDay} from '../../translation/dates';
import {useWrite} from '../app/use-write';
import {describeSession} from '../entries/describe-session';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {ErrorNotice} from '../ui/ErrorNotice';
import {Icon} from '../ui/Icon';
import {useActions, useLoadEntry} from './use-load-entry';

const MIDNIGHT_CHECK_MS = 10_000;

const useStyles = themedStyles(colors => ({
  panel: {paddingLeft: GUTTER, paddingRight: 6, backgroundColor: colors.panel},
  bar: {gap: 0},
}));

const useToday = () => {
  const [, setDay] = useState(today);
  useEffect(() => {
    const timer = setInterval(() => setDay(today()), MIDNIGHT_CHECK_MS);
    return () => clearInterval(timer);
  }, []);
  return today();
};

type Props = {session: Session; isChanging: boolean; onToggle: () => void};

/** Where the logs go, and a plain mark on a date that is not today. */
export const SessionBar = ({session, isChanging, onToggle}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {changePreferences} = useActions();
  const isAsking = useLoadEntry(state => !!state.waiting);
  const {run, error} = useWrite();
  const isToday = session.date === useToday();

  return (
    <View style={styles.panel}>
      <View style={[layout.row, styles.bar]}>
        <View accessible testID="session" style={layout.fill}>
          {/* Long names must not push the field under the keyboard. Change shows them whole. */}
          <AppText size="title" tone="accent" numberOfLines={2}>
            {session.unit.name}
          </AppText>
          <AppText size="small" tone="muted" numberOfLines={2}>
            {describeSession(session)}
          </AppText>
        </View>
        <ActionButton
          kind="plain"
          icon={isChanging ? 'check' : undefined}
          label={t(isChanging ? 'loadEntry.done' : 'loadEntry.change')}
          onPress={onToggle}
        />
      </View>
      {!isToday && (
        <View testID="not-today" style={layout.row}>
          <Icon name="calendar-alert" tone="error" />
          <AppText size="bold" tone="error" style={layout.fill}>
            {t('loadEntry.notToday', {date: formatDay(session.date)})}
          </AppText>
          {!isAsking && (
            <ActionButton
              kind="plain"
              label={t('loadEntry.useToday')}
              onPress={() => run(() => changePreferences({date: today()}))}
            />
          )}
        </View>
      )}
      <ErrorNotice error={error} />
    </View>
  );
};
