import {t} from 'i18next';
import {formatLogVolume, formatVolume, type Volume} from '../models/volume';

/** With the decimal mark of the app's language. */
export const showNumber = (figure: string | number) =>
  String(figure).replace('.', t('common.decimalMark'));

export const showVolume = (volume: Volume) => showNumber(formatVolume(volume));

export const showLogVolume = (volume: Volume) => showNumber(formatLogVolume(volume));
