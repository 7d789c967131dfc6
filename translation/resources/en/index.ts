import {common} from './common';
import {failures} from './failures';
import {files} from './files';
import {importing} from './import';
import {loadEntry} from './load-entry';
import {plainScreens} from './plain-screens';
import {rowNotes} from './row-notes';

export const en = {
  ...common,
  ...failures,
  ...files,
  ...importing,
  ...rowNotes,
  ...loadEntry,
  ...plainScreens,
};
