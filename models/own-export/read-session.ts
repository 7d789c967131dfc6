import {PARTY_KINDS, type Day} from '../entities';
import {unguardFormula} from '../formula-guard';
import {cellText} from '../log-list/cell-text';
import type {InvalidReason} from '../log-list/row';
import type {Cell} from '../log-list/sheet';
import {MAX_PARTY_NAME_LENGTH} from '../party-name';
import type {NamedSession} from '../repositories';
import {LOST_CHARACTER, tidyText} from '../text';

const isDate = (cell: Cell | undefined) => typeof cell === 'object' && cell.format.isDate;

export const dateText = (cell: Cell | undefined) =>
  typeof cell === 'object' && cell.format.isDate ? cell.format.toDay(cell.value) : cellText(cell);

/** `days` are what the date can mean, and `names` the cells in the order of PARTY_KINDS. */
export const readSession = (
  date: string,
  [day, otherDay]: Day[],
  names: (Cell | undefined)[],
): NamedSession | InvalidReason => {
  if (!day || otherDay) {
    return day ? 'date-ambiguous' : date ? 'date-unreadable' : 'date-missing';
  }
  const session = {date: day} as NamedSession;
  for (const [index, kind] of PARTY_KINDS.entries()) {
    const name = (session[kind] = tidyText(unguardFormula(cellText(names[index]))));
    if (isDate(names[index]) || name.includes(LOST_CHARACTER)) {
      return isDate(names[index]) ? 'name-changed' : 'name-garbled';
    }
    if (!name || name.length > MAX_PARTY_NAME_LENGTH) {
      return name ? 'name-too-long' : 'name-missing';
    }
  }
  return session;
};
