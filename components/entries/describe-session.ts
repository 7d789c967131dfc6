import type {Session} from '../../models/entities';
import {formatDay} from '../../translation/dates';

/** All of a session but its unit, which screens show first and larger. */
export const describeSession = ({date, route, driver, captain}: Session) =>
  [formatDay(date), route.name, driver.name, captain.name].join(' · ');
