import type {EntryRepo} from './entries';
import type {ImportRepo} from './imports';
import type {RecapRepo} from './recap';
import type {SearchRepo} from './search';

export type * from './entries';
export type * from './imports';
export type * from './parties';
export type * from './recap';
export type * from './search';

// Every write is one transaction. It rejects with a WriteError or a DamageError, and then has
// changed nothing.

export type LogRepo = ImportRepo & SearchRepo & EntryRepo & RecapRepo;
