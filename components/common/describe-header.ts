import type {SessionHeader} from '../../models/entities';
import {formatDay} from '../../translation/dates';

/** All of a header but its unit, which screens show first and larger. */
export const describeHeader = ({date, route, driver, captain}: SessionHeader) =>
  [formatDay(date), route.name, driver.name, captain.name].join(' · ');
