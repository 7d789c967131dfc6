import type {LoadedOn} from './entities';

/** Why a write was refused or failed. Either way nothing was changed. */
export type WriteFault =
  | {code: 'already-loaded'; logNumber: string; loadedOn: LoadedOn}
  | {code: 'log-not-found' | 'entry-not-found' | 'no-logs'}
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

export type OpenFault = 'cannot-open' | 'newer-than-app' | 'open-elsewhere';

export class OpenError extends Error {
  constructor(
    readonly fault: OpenFault,
    options?: ErrorOptions,
  ) {
    super(fault, options);
  }
}

export class CancelledError extends Error {}
