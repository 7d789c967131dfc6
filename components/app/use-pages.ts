import {useCallback, useState} from 'react';
import type {Repositories} from '../../models/app-services';
import {useRead} from './use-read';

const FIRST_PAGE = 50;

type ReadPage<Item> = (repos: Repositories, limit: number) => Promise<Item[]>;

/** A list that grows as it is scrolled. Each page doubles it, so reading it anew stays cheap. */
export const usePages = <Item>(read: ReadPage<Item>, isActive?: boolean) => {
  const [depth, setDepth] = useState({read, limit: FIRST_PAGE});
  const limit = depth.read === read ? depth.limit : FIRST_PAGE;
  const status = useRead(
    useCallback(repos => read(repos, limit), [read, limit]),
    isActive,
  );
  const loadMore = () =>
    !status.isStale && status.data?.length === limit && setDepth({read, limit: limit * 2});
  return {...status, loadMore};
};
