import type {DateRange, NewLog, Party, PartyKind, Totals} from '../entities';
import type {NamedSession} from './imports';

export type RecapGroup = Totals & {party: Party};
export type Recap = {groupBy: PartyKind; range: DateRange; groups: RecapGroup[]; total: Totals};

export type ExportedEntry = NewLog & NamedSession & {note: string | null};

export type RecapRepo = {
  /** The groups are in natural order. */
  recap(groupBy: PartyKind, range: DateRange): Promise<Recap>;
  /** One group's log numbers, in natural order. */
  recapNumbers(recap: Recap, group: RecapGroup): Promise<string[]>;
  /** In the order of recording. It throws rather than give entries that miss the group's figures. */
  recapEntries(recap: Recap, group: RecapGroup): Promise<ExportedEntry[]>;
};
