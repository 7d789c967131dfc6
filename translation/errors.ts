import {t} from 'i18next';
import {FileError, WriteError, type WriteFault} from '../models/errors';
import {formatDay} from './dates';

/** An error that is not ours counts as a failed write, so its raw text never reaches a screen. */
export const toWriteFault = (error: unknown): WriteFault =>
  error instanceof WriteError ? error.fault : {code: 'failed'};

export const wordWriteFault = (fault: WriteFault) =>
  fault.code === 'already-loaded'
    ? t('writeError.already-loaded', {
        logNumber: fault.logNumber,
        date: formatDay(fault.loadedOn.date),
        unit: fault.loadedOn.unit,
      })
    : t(`writeError.${fault.code}`);

export const wordFileError = (error: unknown) => {
  if (!(error instanceof FileError)) {
    return {title: t('fileError.unreadable')};
  }
  const {fault} = error;
  const title = t(`fileError.${fault.code}`);
  switch (fault.code) {
    case 'too-many-rows':
      return {title, hint: t('fileError.rows')};
    case 'too-large':
      return {title, hint: t(`fileError.${fault.cause ?? 'size'}`)};
    case 'unreadable':
      return {
        title,
        hint:
          fault.cause === 'open-quote'
            ? t('fileError.open-quote', {row: fault.row})
            : t(`fileError.${fault.cause}`),
      };
  }
};
