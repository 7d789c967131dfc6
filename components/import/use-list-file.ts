import {useEffect, useRef, useState} from 'react';
import type {PickedFile} from '../../models/device';
import {CancelledError} from '../../models/errors';
import type {LogList} from '../../models/log-list/log-list';
import {useServices} from '../app/services-context';

export type ListFile = PickedFile & {list: LogList};

/** Picks a file and reads it, once. */
export const useListFile = () => {
  const {files, parser} = useServices();
  const [file, setFile] = useState<ListFile>();
  const [reading, setReading] = useState<{name: string; fraction: number}>();
  const [error, setError] = useState<unknown>();
  const current = useRef<AbortController>(null);

  const cancel = () => current.current?.abort();
  useEffect(() => cancel, []);

  const read = async (picked: PickedFile) => {
    const {signal} = (current.current = new AbortController());
    const onProgress = (fraction: number) => setReading({name: picked.name, fraction});
    try {
      setError(undefined);
      onProgress(0);
      setFile({...picked, list: await parser.parse(picked.path, {signal, onProgress})});
    } finally {
      setReading(undefined);
      void files.discard(picked.path);
    }
  };

  const choose = async () => {
    try {
      const picked = await files.pick();
      if (picked) {
        await read(picked);
      }
    } catch (failure) {
      if (!(failure instanceof CancelledError)) {
        // The clerk must not take the earlier file for the one just refused.
        setFile(undefined);
        setError(failure);
      }
    }
  };

  return {file, reading, error, choose, cancel, drop: () => setFile(undefined)};
};
