import {useCallback, useEffect, useState} from 'react';
import type {Repositories} from '../../models/app-services';
import {useServices} from './services-context';

type Answer<Data> = {data?: Data; error?: unknown; load?: unknown; round?: number};

/** Loads whenever `load` changes or `isActive` turns on. An older answer never replaces a newer. */
export const useAsync = <Data>(load: (signal: AbortSignal) => Promise<Data>, isActive = true) => {
  const [{data, error, ...answered}, setAnswer] = useState<Answer<Data>>({});
  const [round, setRound] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    if (isActive) {
      load(signal).then(
        loaded => signal.aborted || setAnswer({data: loaded, load, round}),
        (failure: unknown) => signal.aborted || setAnswer({error: failure, load, round}),
      );
    }
    return () => controller.abort();
  }, [load, isActive, round]);

  return {
    data,
    error,
    hasFailed: error !== undefined,
    /** The answer is to an earlier question, and a newer one is on its way. */
    isStale: answered.load !== load || answered.round !== round,
    reload: useCallback(() => setRound(previous => previous + 1), []),
  };
};

/** A read that nobody waits for any more gives up its place in the database's queue. */
export const useRead = <Data>(
  read: (repos: Repositories, signal: AbortSignal) => Promise<Data>,
  isActive = true,
) => {
  const {until} = useServices();
  return useAsync(
    useCallback(signal => read(until(signal), signal), [read, until]),
    isActive,
  );
};
