import {PARTY_KINDS, type Day} from '../entities';
import {unguardFormula} from '../formula-guard';
import {cellText} from '../log-list/cell-text';
import type {Cell} from '../log-list/sheet';
import {parsePartyName} from '../party-name';
import type {NamedSession} from '../repositories';
import {LOST_CHARACTER} from '../text';

export type SessionFault =
  | 'date-missing'
  | 'date-unreadable'
  | 'date-ambiguous'
  | 'name-missing'
  | 'name-too-long'
  | 'name-garbled'
  | 'name-changed';

type Refusal = {reason: SessionFault; text: string};

const isDate = (cell: Cell | undefined) => typeof cell === 'object' && cell.format.isDate;

export const dateText = (cell: Cell | undefined) =>
  typeof cell === 'object' && cell.format.isDate ? cell.format.toDay(cell.value) : cellText(cell);

const readName = (cell: Cell | undefined): string | Refusal => {
  const text = unguardFormula(cellText(cell));
  if (isDate(cell) || text.includes(LOST_CHARACTER)) {
    return {reason: isDate(cell) ? 'name-changed' : 'name-garbled', text};
  }
  try {
    return parsePartyName(text);
  } catch {
    return {reason: text ? 'name-too-long' : 'name-missing', text};
  }
};

/** `days` are what the date can mean, and `names` the cells in the order of PARTY_KINDS. */
export const readSession = (
  date: string,
  [day, otherDay]: Day[],
  names: (Cell | undefined)[],
): NamedSession | Refusal => {
  if (!day || otherDay) {
    return {reason: day ? 'date-ambiguous' : date ? 'date-unreadable' : 'date-missing', text: date};
  }
  const session = {date: day} as NamedSession;
  for (const [index, kind] of PARTY_KINDS.entries()) {
    const name = readName(names[index]);
    if (typeof name !== 'string') {
      return {...name, text: name.text || kind};
    }
    session[kind] = name;
  }
  return session;
};
