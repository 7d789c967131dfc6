import {create} from 'zustand';
import type {EntryFilter} from '../../models/entities';

export type LastEdit = {kind: 'saved' | 'deleted'; logNumber: string};

type ResultsState = {
  /** Input Results' filters. */
  filter: EntryFilter;
  /** What Edit Entry has just done. The list cannot tell: a saved entry may leave its filters. */
  lastEdit?: LastEdit;
};

export const useResultsStore = create<ResultsState>(() => ({filter: {}}));

export const changeFilter = (changed: EntryFilter) =>
  useResultsStore.setState(({filter}) => ({filter: {...filter, ...changed}, lastEdit: undefined}));

export const setLastEdit = (lastEdit?: LastEdit) => useResultsStore.setState({lastEdit});

export const resetResultsStore = () => useResultsStore.setState({filter: {}, lastEdit: undefined});
