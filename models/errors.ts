import type {LoadedOn, LoadEntry} from './entities';

/** Why a write was refused or failed. Either way nothing was changed. */
export type WriteFault =
  | {code: 'already-loaded'; logNumber: string; loadedOn: LoadedOn; entryId: string}
  | {code: 'log-not-found'; hasMatches: boolean}
  | {code: 'entry-not-found' | 'no-logs'}
  | {code: 'name-invalid' | 'name-taken' | 'party-in-use'}
  | {code: 'disk-full' | 'failed'};

export class WriteError extends Error {
  constructor(
    readonly fault: WriteFault,
    options?: ErrorOptions,
  ) {
    super(fault.code, options);
  }
}

export const alreadyLoaded = ({id, logNumber, date, unit}: LoadEntry) =>
  new WriteError({
    code: 'already-loaded',
    logNumber,
    loadedOn: {date, unit: unit.name},
    entryId: id,
  });

export type OpenFault = 'cannot-open' | 'newer-than-app' | 'open-elsewhere';

export class OpenError extends Error {
  constructor(
    readonly fault: OpenFault,
    options?: ErrorOptions,
  ) {
    super(fault, options);
  }
}

/** A read failed, though nothing shows that the stored data is damaged. */
export class ReadError extends Error {
  constructor(options: ErrorOptions) {
    super('read-failed', options);
  }
}

/**
 * The stored data is not what was written. Once SQLite or a repository has said so, nothing more
 * is written, and every read and write rejects with this.
 */
export class DamageError extends Error {}

export class CancelledError extends Error {}

/** The error, its cause, that one's cause and so on, a line each. */
export const describeError = (error: unknown): string => {
  const {
    message = String(error),
    name,
    code,
    cause,
    userInfo,
  } = Object(error) as Record<string, unknown>;
  // On iOS, that is where a native exception says what went wrong.
  const reason: unknown = Object(userInfo).ExceptionReason;
  const line = [name === 'Error' ? undefined : name, code, message, reason]
    .filter(Boolean)
    .join(': ');
  return cause === undefined ? line : `${line}\n${describeError(cause)}`;
};

// As SQLite, Android, iOS and a browser say it.
const STORAGE_FULL =
  /database or disk is full|ENOSPC|No space left|NSCocoaErrorDomain\W*(Code=)?640|QuotaExceededError/i;

export const isStorageFull = (error: unknown) => STORAGE_FULL.test(describeError(error));
