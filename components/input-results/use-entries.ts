import {useIsFocused} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import type {EntryFilter, LoadEntry} from '../../models/entities';
import {useServices} from '../app/services-context';
import {useRead} from '../app/use-read';

const PAGE_SIZE = 50;

type More = {after: LoadEntry[]; entries: LoadEntry[]; hasFailed?: boolean};

/** The filter's totals, and its entries a page at a time. Read again after each edit. */
export const useEntries = (filter: EntryFilter) => {
  const {logs} = useServices();
  const [more, setMore] = useState<More>();
  // Coming back from an edit reads as far down as the clerk had scrolled.
  const depth = useRef({filter, count: 0});

  const {data, hasFailed, reload} = useRead(
    useCallback(async () => {
      const limit = Math.max(PAGE_SIZE, depth.current.filter === filter ? depth.current.count : 0);
      return {
        filter,
        entries: await logs.listEntries(filter, {limit}),
        totals: await logs.totals(filter),
      };
    }, [logs, filter]),
    useIsFocused(),
  );
  const shown = more && more.after === data?.entries ? more : data;

  const loadMore = async () => {
    if (!data || !shown || shown.entries.length >= data.totals.count) {
      return;
    }
    const page = {limit: PAGE_SIZE, before: shown.entries.at(-1)?.position};
    try {
      const entries = [...shown.entries, ...(await logs.listEntries(data.filter, page))];
      depth.current = {filter: data.filter, count: entries.length};
      setMore({after: data.entries, entries});
    } catch {
      setMore({after: data.entries, entries: shown.entries, hasFailed: true});
    }
  };

  return {
    entries: shown?.entries,
    totals: data?.totals,
    hasFailed: hasFailed || (shown === more && more?.hasFailed),
    loadMore,
    reload,
  };
};
