import type {Parties, Party, Session} from '../../models/entities';
import type {NamedSession} from '../../models/repositories';
import {formatDay} from '../../translation/dates';

const nameOf = (party: Party | string) => (typeof party === 'string' ? party : party.name);

/** Without the unit, which screens show first and larger. */
export const describeParties = ({route, driver, captain}: Parties | NamedSession) =>
  [route, driver, captain].map(nameOf).join(' · ');

export const describeSession = (session: Session | NamedSession) =>
  `${formatDay(session.date)} · ${describeParties(session)}`;

export const describeWithUnit = (session: Session | NamedSession) =>
  `${nameOf(session.unit)} · ${describeSession(session)}`;
