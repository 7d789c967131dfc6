import type {DateRange, Day, Party, PartyKind, Totals} from '../entities';
import type {Task} from '../task';
import type {Volume} from '../volume';

export type RecapGroup = Totals & {party: Party};
export type Recap = {groupBy: PartyKind; range: DateRange; groups: RecapGroup[]; total: Totals};

/** One row of an export. */
export type ExportedEntry = Record<PartyKind, string> & {
  logNumber: string;
  volume: Volume;
  date: Day;
};

/** Each of these is many short statements, so that it can be dropped at once. */
export type RecapRepo = {
  /** The groups are in natural order. */
  recap(groupBy: PartyKind, range: DateRange): Promise<Recap>;
  /** One group's log numbers, in natural order. */
  recapNumbers(recap: Recap, group: RecapGroup): Promise<string[]>;
  /**
   * The recap's entries in pages: group by group, and then in the order of recording.
   * It throws rather than give entries that do not add up to the recap's figures.
   */
  recapEntries(recap: Recap, task?: Task): AsyncIterable<ExportedEntry[]>;
};
