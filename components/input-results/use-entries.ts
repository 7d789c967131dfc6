import {useCallback, useRef, useState} from 'react';
import type {EntryFilter, LoadEntry} from '../../models/entities';
import {useServices} from '../app/services-context';
import {useRead} from '../app/use-read';

const PAGE_SIZE = 50;

type Pages = {entries: LoadEntry[]; isComplete: boolean; error?: unknown};

/** The filter's entries, a page at a time. Read again whenever `isActive` turns on. */
export const useEntries = (filter: EntryFilter, isActive: boolean) => {
  const {logs} = useServices();
  const [more, setMore] = useState<Pages & {after: Pages}>();
  // Coming back from an edit reads as far down as the clerk had scrolled.
  const depth = useRef({filter, count: 0});

  const {data, error, reload} = useRead(
    useCallback(
      async repos => {
        const limit = Math.max(
          PAGE_SIZE,
          depth.current.filter === filter ? depth.current.count : 0,
        );
        const entries = await repos.logs.listEntries(filter, {limit});
        return {filter, entries, isComplete: entries.length < limit};
      },
      [filter],
    ),
    isActive,
  );
  const shown: Pages | undefined = more?.after === data ? more : data;

  const loadMore = async () => {
    if (data?.filter !== filter || !shown || shown.isComplete) {
      return;
    }
    try {
      const before = shown.entries.at(-1)?.position;
      const page = await logs.listEntries(filter, {limit: PAGE_SIZE, before});
      const entries = [...shown.entries, ...page];
      depth.current = {filter, count: entries.length};
      setMore({after: data, entries, isComplete: page.length < PAGE_SIZE});
    } catch (cause) {
      setMore({...shown, after: data, error: cause});
    }
  };

  return {entries: shown?.entries, error: error ?? shown?.error, loadMore, reload};
};
