import {create} from 'zustand';
import type {EntryFilter, Preferences, SessionFigures} from '../../models/entities';

type SessionState = {
  /** The session as last saved. */
  preferences: Preferences | null;
  /** As last read from SQL. Nothing here ever adds one to a counter. */
  figures: SessionFigures | null;
  /** Input Results' filters. */
  filter: EntryFilter;
};

export const useSessionStore = create<SessionState>(() => ({
  preferences: null,
  figures: null,
  filter: {},
}));

export const resetSessionStore = () => useSessionStore.setState(useSessionStore.getInitialState());
