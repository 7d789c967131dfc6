import type {Parties, Session} from '../../models/entities';
import {formatDay} from '../../translation/dates';

// Both leave out the unit, which screens show first and larger.

export const describeParties = ({route, driver, captain}: Parties) =>
  [route.name, driver.name, captain.name].join(' · ');

export const describeSession = (session: Session) =>
  `${formatDay(session.date)} · ${describeParties(session)}`;
