import {create} from 'zustand';
import type {EntryFilter} from '../../models/entities';

export type LastEdit = {kind: 'saved' | 'deleted'; logNumber: string};

type SessionState = {
  /** Input Results' filters. */
  filter: EntryFilter;
  /** What Edit Entry has just done. The list cannot tell: a saved entry may leave its filters. */
  lastEdit?: LastEdit;
};

export const useSessionStore = create<SessionState>(() => ({filter: {}}));

export const changeFilter = (changed: EntryFilter) =>
  useSessionStore.setState(({filter}) => ({filter: {...filter, ...changed}, lastEdit: undefined}));

export const setLastEdit = (lastEdit?: LastEdit) => useSessionStore.setState({lastEdit});

export const resetSessionStore = () => useSessionStore.setState({filter: {}, lastEdit: undefined});
