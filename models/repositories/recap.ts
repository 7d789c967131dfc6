import type {DateRange, Day, Party, PartyKind, Totals} from '../entities';
import type {Volume} from '../volume';

export type RecapGroup = Totals & {party: Party; logNumbers: string[]};
export type Recap = {groupBy: PartyKind; range: DateRange; groups: RecapGroup[]; total: Totals};

/** One line of the exported CSV. */
export type ExportedEntry = Record<PartyKind, string> & {
  logNumber: string;
  volume: Volume;
  date: Day;
};

export type RecapRepo = {
  recap(groupBy: PartyKind, range: DateRange): Promise<Recap>;
  /** The recap and its entries, read at one moment so that they agree. */
  recapWithEntries(
    groupBy: PartyKind,
    range: DateRange,
  ): Promise<{recap: Recap; entries: ExportedEntry[]}>;
};
