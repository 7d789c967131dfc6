import {useIsFocused} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import type {Session} from '../../models/entities';
import {completeSession} from '../../models/session';
import {useServices} from '../app/services-context';
import {useSessionStore} from '../entries/store';
import {useRead} from '../app/use-read';

/** The remembered session and its figures, read again whenever the screen is shown. */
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
  const session = useMemo(() => preferences && completeSession(preferences), [preferences]);

  const figures = useRead(
    useCallback(async () => {
      const read = session && (await logs.sessionFigures(session));
      if (useSessionStore.getState().preferences === preferences) {
        useSessionStore.setState({figures: read});
      }
    }, [logs, session, preferences]),
    !!opening.data,
  );

  const changeSession = useCallback(
    async (change: Partial<Session>) => {
      const saved = useSessionStore.getState().preferences ?? (await prefs.load());
      const changed = {...saved, ...change, ...(change.date && {dateChosenAt: Date.now()})};
      await prefs.save(changed);
      useSessionStore.setState({preferences: changed, figures: null});
    },
    [prefs],
  );

  return {opening, preferences, session, figures, changeSession};
};
