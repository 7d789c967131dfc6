import {useIsFocused} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {today} from '../../models/day';
import type {SessionHeader} from '../../models/entities';
import {completeHeader} from '../../models/session';
import {useServices} from '../common/services-context';
import {useSessionStore} from '../common/store';
import {useRead} from '../common/use-read';

/** The remembered header and its figures, read again whenever the screen is shown. */
export const useSession = () => {
  const {logs, prefs} = useServices();

  const opening = useRead(
    useCallback(async () => {
      useSessionStore.setState({preferences: await prefs.load(), figures: null});
      return {hasLogs: await logs.hasLogs()};
    }, [logs, prefs]),
    useIsFocused(),
  );

  const preferences = useSessionStore(state => state.preferences);
  const header = useMemo(() => preferences && completeHeader(preferences), [preferences]);

  const figures = useRead(
    useCallback(async () => {
      const read = header && (await logs.sessionFigures(header));
      if (useSessionStore.getState().preferences === preferences) {
        useSessionStore.setState({figures: read});
      }
    }, [logs, header, preferences]),
    !!opening.data,
  );

  const changeHeader = useCallback(
    async (change: Partial<SessionHeader>) => {
      const saved = useSessionStore.getState().preferences ?? (await prefs.load());
      const changed = {...saved, ...change, ...(change.date && {dateConfirmedOn: today()})};
      await prefs.save(changed);
      useSessionStore.setState({preferences: changed, figures: null});
    },
    [prefs],
  );

  return {opening, preferences, header, figures, changeHeader};
};
