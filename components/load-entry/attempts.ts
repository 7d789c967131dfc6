import type {LoadEntry} from '../../models/entities';
import type {WriteFault} from '../../models/errors';

export type Refusal = WriteFault | {code: 'unclear'} | {code: 'dateUnanswered'};

export type Outcome =
  | {status: 'added' | 'undone'; entry: LoadEntry}
  | {status: 'refused'; logNumber: string; refusal: Refusal};

export type Attempt = Outcome & {key: string};

export const LATEST_ATTEMPTS = 20;
const MAX_ATTEMPTS = 200;

/** Newest first. Refusals outlive the rest, so that a run of successes cannot hide one. */
export const withAttempt = (attempts: Attempt[], attempt: Attempt) =>
  [attempt, ...attempts]
    .filter(({status}, index) => index < LATEST_ATTEMPTS || status === 'refused')
    .slice(0, MAX_ATTEMPTS);
