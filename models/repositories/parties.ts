import type {Party, PartyKind, Preferences} from '../entities';

export type PartyUsage = Party & {kind: PartyKind; entryCount: number};

export type PartyRepo = {
  list(kind: PartyKind): Promise<Party[]>;
  listUsage(): Promise<PartyUsage[]>;
  /** The party of that name, in whatever case, created if there is none. */
  findOrCreate(kind: PartyKind, name: string): Promise<Party>;
  rename(id: string, name: string): Promise<void>;
  remove(id: string): Promise<void>;
};

export type PrefsRepo = {
  /** Today and no parties, until something is saved. */
  load(): Promise<Preferences>;
  save(preferences: Preferences): Promise<void>;
};
