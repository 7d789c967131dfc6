import type {Parties, Session} from '../../models/entities';
import type {NamedSession} from '../../models/repositories';
import {formatDay} from '../../translation/dates';

// Both leave out the unit, which screens show first and larger.

export const describeParties = ({route, driver, captain}: Parties | NamedSession) =>
  [route, driver, captain]
    .map(party => (typeof party === 'string' ? party : party.name))
    .join(' · ');

export const describeSession = (session: Session | NamedSession) =>
  `${formatDay(session.date)} · ${describeParties(session)}`;
