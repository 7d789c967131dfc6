import type {en} from '../en';
import {common} from './common';
import {failures} from './failures';
import {files} from './files';
import {importing} from './import';
import {loadEntry} from './load-entry';
import {plainScreens} from './plain-screens';
import {rowNotes} from './row-notes';

// Model-translated, and not reviewed by a native speaker. The type makes a missing key an error.
export const id: typeof en = {
  ...common,
  ...failures,
  ...files,
  ...importing,
  ...rowNotes,
  ...loadEntry,
  ...plainScreens,
};
