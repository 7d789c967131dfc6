import {t} from 'i18next';
import {
  DamageError,
  describeError,
  isStorageFull,
  OpenError,
  ReadError,
  WriteError,
  type OpenFault,
  type WriteFault,
} from '../models/errors';
import {FileError, type FileFault} from '../models/file-error';
import {formatDay} from './dates';
import {keepEnding} from './figures';

const wordWriteFault = (fault: WriteFault) =>
  fault.code === 'already-loaded'
    ? t('writeError.already-loaded', {
        logNumber: keepEnding(fault.logNumber),
        date: formatDay(fault.loadedOn.date),
        unit: fault.loadedOn.unit,
      })
    : t(`writeError.${fault.code}`);

const wordFileFault = (fault: FileFault) => ({
  title: t(`fileError.${fault.code}`),
  hint: t(`fileError.${fault.cause}`, {...fault}),
});

const wordFailure = (failure: OpenFault | 'damaged' | 'storage-full' | 'unexpected') => ({
  title: t(`failure.${failure}`),
  hint: t(`failure.${failure}-hint`),
});

const titleAndHint = (error: unknown) => {
  if (error instanceof WriteError) {
    return {title: wordWriteFault(error.fault)};
  }
  if (isStorageFull(error)) {
    return wordFailure('storage-full');
  }
  if (error instanceof FileError) {
    return wordFileFault(error.fault);
  }
  if (error instanceof ReadError) {
    return {title: t('failure.read')};
  }
  if (error instanceof OpenError) {
    return wordFailure(error.fault);
  }
  return wordFailure(error instanceof DamageError ? 'damaged' : 'unexpected');
};

const isRefusal = (error: unknown) =>
  [WriteError, FileError, OpenError].some(kind => error instanceof kind && !error.cause);

/** `details` is the raw cause, for whoever supports the clerk. A plain refusal has none. */
export const wordError = (error: unknown): {title: string; hint?: string; details?: string} => ({
  ...titleAndHint(error),
  details: isRefusal(error) ? undefined : describeError(error),
});
