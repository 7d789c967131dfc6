import {useCallback, useEffect, useState} from 'react';
import type {Repositories} from '../../models/app-services';
import {useServices} from './services-context';

/**
 * Reads whenever `read` changes or `isActive` turns on. An older answer never replaces a newer,
 * and a read that nobody waits for any more gives up its place in the database's queue.
 */
export const useRead = <Data>(read: (repos: Repositories) => Promise<Data>, isActive = true) => {
  const {until} = useServices();
  const [result, setResult] = useState<{data?: Data; error?: unknown}>({});
  const [round, setRound] = useState(0);

  useEffect(() => {
    const signal = {aborted: false};
    if (isActive) {
      read(until(signal)).then(
        data => signal.aborted || setResult({data}),
        (error: unknown) => signal.aborted || setResult({error}),
      );
    }
    return () => {
      signal.aborted = true;
    };
  }, [read, until, isActive, round]);

  const reload = useCallback(() => setRound(previous => previous + 1), []);
  return {...result, hasFailed: result.error !== undefined, reload};
};
