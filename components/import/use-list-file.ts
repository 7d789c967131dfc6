import {useEffect, useRef, useState} from 'react';
import {CancelledError} from '../../models/errors';
import type {LogList} from '../../models/log-list/log-list';
import {wordFileError} from '../../translation/errors';
import {useServices} from '../common/services-context';

export type ListFile = {name: string; path: string; list: LogList};

/** Picks a file and reads it, once. */
export const useListFile = () => {
  const {files, parser} = useServices();
  const [file, setFile] = useState<ListFile>();
  const [reading, setReading] = useState<{name: string; fraction: number}>();
  const [error, setError] = useState<{title: string; hint?: string}>();
  const current = useRef<AbortController>(null);

  const cancel = () => current.current?.abort();
  useEffect(() => cancel, []);

  const read = async (signal: AbortSignal) => {
    const picked = await files.pick();
    if (!picked) {
      return;
    }
    const onProgress = (fraction: number) => setReading({name: picked.name, fraction});
    try {
      setError(undefined);
      onProgress(0);
      setFile({...picked, list: await parser.parse(picked.path, {signal, onProgress})});
    } finally {
      void files.discard(picked.path);
    }
  };

  const choose = async () => {
    if (current.current) {
      return;
    }
    current.current = new AbortController();
    try {
      await read(current.current.signal);
    } catch (failure) {
      if (!(failure instanceof CancelledError)) {
        // The clerk must not take the earlier file for the one just refused.
        setFile(undefined);
        setError(wordFileError(failure));
      }
    } finally {
      current.current = null;
      setReading(undefined);
    }
  };

  return {file, reading, error, choose, cancel, drop: () => setFile(undefined)};
};
