import {useCallback, useEffect, useRef, useState} from 'react';
import {Vibration} from 'react-native';
import type {LoadEntry, Session} from '../../models/entities';
import {sessionFilter} from '../../models/session';
import {useServices} from '../app/services-context';
import {LATEST_ATTEMPTS, withAttempt, type Attempt, type Outcome} from './attempts';

// They differ in number, because iOS has only one length of buzz.
const VIBRATIONS = {added: 40, refused: [0, 150, 300, 150, 300, 150]};

type State = {attempts: Attempt[]; last?: Attempt};

/** What happened to each number. Until the first one, the list is the session's latest entries. */
export const useAttempts = (session: Session | null) => {
  const {logs} = useServices();
  const [state, setState] = useState<State>({attempts: []});
  const count = useRef(0);

  useEffect(() => {
    if (session && count.current === 0) {
      logs.listEntries(sessionFilter(session), {limit: LATEST_ATTEMPTS}).then(
        entries => {
          const attempts = entries.map(entry => ({key: entry.id, status: 'added' as const, entry}));
          setState(previous => (previous.last ? previous : {attempts}));
        },
        // The session's figures fail with it, and offer the retry.
        () => {},
      );
    }
  }, [logs, session]);

  const report = useCallback((outcome: Outcome) => {
    const last = {...outcome, key: String(count.current++)};
    Vibration.vibrate(outcome.status === 'refused' ? VIBRATIONS.refused : VIBRATIONS.added);
    setState(({attempts}) => ({attempts: withAttempt(attempts, last), last}));
  }, []);

  const reportUndo = (entry: LoadEntry) => {
    const last = {key: String(count.current++), status: 'undone' as const, entry};
    const others = (attempt: Attempt) =>
      attempt.status !== 'added' || attempt.entry.id !== entry.id;
    setState(({attempts}) => ({attempts: withAttempt(attempts.filter(others), last), last}));
  };

  return {...state, report, reportUndo};
};
