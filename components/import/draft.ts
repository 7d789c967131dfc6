import type {ImportMode} from '../../models/entities';
import type {Wishes} from '../../models/log-list/checked-rows';
import type {LogList} from '../../models/log-list/log-list';
import {suggestMapping, type Mapping} from '../../models/log-list/mapping';

/** A file that has been read, and all that the clerk has chosen for it. */
export type Draft = {
  /** Tells it from the next file, which may have the same name. */
  id: number;
  fileName: string;
  list: LogList;
  mapping: Mapping;
  mode: ImportMode;
  /** Applies only to the app's own export. */
  bringsEntries: boolean;
  wishes: Wishes;
};

export type ChangeDraft = (change: Partial<Draft>) => void;

let lastId = 0;

export const newDraft = (fileName: string, list: LogList): Draft => ({
  id: ++lastId,
  fileName,
  list,
  mapping: suggestMapping(list),
  mode: 'add',
  bringsEntries: true,
  wishes: new Map(),
});
