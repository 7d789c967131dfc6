import {useCallback, useState} from 'react';
import type {LogNumber} from '../../models/log-number';
import {useRead} from '../app/use-read';

const PAGE_SIZE = 100;

/** The logs that are left or, for a search, its matches whether loaded or not. */
export const useLogsLeft = (query: LogNumber) => {
  // Each page doubles the list, so that reading it again from its start stays cheap.
  const [limit, setLimit] = useState(PAGE_SIZE);
  const {data, ...status} = useRead(
    useCallback(
      async ({logs}) => ({
        query,
        matches: await (query ? logs.suggest(query, PAGE_SIZE) : logs.listLeft(limit)),
      }),
      [query, limit],
    ),
  );
  const loadMore = () => !query && data?.matches.length === limit && setLimit(limit * 2);
  return {found: data, loadMore, ...status};
};
