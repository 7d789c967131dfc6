import {useCallback, useEffect, useRef, useState} from 'react';
import type {PickedFile} from '../../models/device';
import {CancelledError} from '../../models/errors';
import type {VolumeSource} from '../../models/import/batches';
import type {Overrides} from '../../models/import/plan';
import type {LogList} from '../../models/log-list/log-list';
import type {Mapping} from '../../models/log-list/mapping';
import {useServices} from '../app/services-context';

/** A file that has been read, and all that the clerk has chosen for it. */
export type Draft = {
  /** Tells it from the next file, which may have the same name. */
  key: number;
  fileName: string;
  list: LogList;
  /** Unset until the clerk changes it. */
  mapping?: Mapping;
  overrides?: Overrides;
  /** Reads the app's own export as a plain list. */
  isLogsOnly?: boolean;
  volumes?: VolumeSource;
  areSameLogs?: 'yes' | 'no';
  /** Set once the file has changed anything. */
  batchId?: string;
};

export type ChangeDraft = (change: Partial<Draft>) => void;

let lastKey = 0;

/** Picks a file and reads it, once. Cancelling it brings back the file before, as it was left. */
export const useDraft = () => {
  const {files, parser} = useServices();
  const [drafts, setDrafts] = useState<{draft?: Draft; earlier?: Draft}>({});
  const [reading, setReading] = useState<{name: string; fraction: number}>();
  const [error, setError] = useState<unknown>();
  const current = useRef<AbortController>(null);

  const cancelReading = () => current.current?.abort();
  useEffect(() => cancelReading, []);

  const read = async ({name, path}: PickedFile) => {
    const {signal} = (current.current = new AbortController());
    const onProgress = (fraction: number) => setReading({name, fraction});
    try {
      setError(undefined);
      onProgress(0);
      const draft = {
        key: ++lastKey,
        fileName: name,
        list: await parser.parse(path, {signal, onProgress}),
      };
      setDrafts(before => ({draft, earlier: before.draft}));
    } finally {
      setReading(undefined);
      void files.discard(path);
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
        setDrafts({});
        setError(failure);
      }
    }
  };

  const change: ChangeDraft = useCallback(
    changes => setDrafts(({draft}) => ({draft: draft && {...draft, ...changes}})),
    [],
  );

  return {
    draft: drafts.draft,
    reading,
    error,
    choose,
    change,
    cancelReading,
    cancelDraft: () => setDrafts(({earlier}) => ({draft: earlier})),
    clearError: () => setError(undefined),
  };
};
