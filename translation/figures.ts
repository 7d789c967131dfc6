import {t} from 'i18next';
import {ENDING_LENGTH, isLongNumber} from '../models/log-number';
import {formatLogVolume, formatVolume, type Volume} from '../models/volume';

/** With the decimal mark of the app's language. */
export const showNumber = (figure: string | number) =>
  String(figure).replace('.', t('common.decimalMark'));

export const showVolume = (volume: Volume) => showNumber(formatVolume(volume));

export const showLogVolume = (volume: Volume) => showNumber(formatLogVolume(volume));

/** For a number inside a sentence: a line may break before a long one's ending, but not within it. */
export const keepEnding = (logNumber: string) =>
  isLongNumber(logNumber)
    ? `${logNumber.slice(0, -ENDING_LENGTH)}\u200B${logNumber.slice(-ENDING_LENGTH).replace(/ /g, '\u00A0').replace(/[-/]/g, '$&\u2060')}`
    : logNumber;
