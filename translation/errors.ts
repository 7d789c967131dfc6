import {t} from 'i18next';
import {WriteError, type WriteFault} from '../models/errors';
import {FileError, type FileFault} from '../models/file-error';
import {formatDay} from './dates';

const wordWriteFault = (fault: WriteFault) =>
  fault.code === 'already-loaded'
    ? t('writeError.already-loaded', {
        logNumber: fault.logNumber,
        date: formatDay(fault.loadedOn.date),
        unit: fault.loadedOn.unit,
      })
    : t(`writeError.${fault.code}`);

const wordFileFault = (fault: FileFault) => ({
  title: t(`fileError.${fault.code}`),
  hint: t(`fileError.${fault.cause}`, {...fault}),
});

/** An error that is not ours counts as a failed write, so its raw text never reaches a screen. */
export const wordError = (error: unknown): {title: string; hint?: string} =>
  error instanceof FileError
    ? wordFileFault(error.fault)
    : {title: wordWriteFault(error instanceof WriteError ? error.fault : {code: 'failed'})};
