import type {Repositories} from '../../models/app-services';
import {readingUntil, type Database} from './driver';
import {entryMethods} from './entries';
import {importMethods} from './imports';
import {createPartyRepo} from './party-repo';
import {createPrefsRepo} from './prefs-repo';
import {recapMethods} from './recap';
import {searchMethods} from './search';
import {totalsMethods} from './totals';

export const createRepositories = (db: Database): Repositories => ({
  logs: {
    ...importMethods(db),
    ...searchMethods(db),
    ...entryMethods(db),
    ...totalsMethods(db),
    ...recapMethods(db),
  },
  parties: createPartyRepo(db),
  prefs: createPrefsRepo(db),
  until: signal => createRepositories(readingUntil(db, signal)),
});
