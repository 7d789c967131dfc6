import type {Party, PartyKind, Preferences} from '../entities';

export type PartyUsage = Party & {kind: PartyKind; entryCount: number};

export type PartyRepo = {
  /** In natural order, as is `listUsage`. */
  list(kind: PartyKind): Promise<Party[]>;
  listUsage(): Promise<PartyUsage[]>;
  /** The party of that name, in whatever case, created if there is none. */
  findOrCreate(kind: PartyKind, name: string): Promise<Party>;
  /** Refused with 'name-taken' when another party of its kind has that name. */
  rename(id: string, name: string): Promise<void>;
  /** Moves a party's entries to another of its kind, and deletes it. */
  join(id: string, intoId: string): Promise<void>;
  remove(id: string): Promise<void>;
};

export type PrefsRepo = {
  /** Today and no parties, until something is saved. */
  load(): Promise<Preferences>;
  save(preferences: Preferences): Promise<void>;
};
