import i18next from 'i18next';
import {recapParcel} from '../../components/entries/recap-parcel';
import type {OutgoingFile} from '../../models/device';
import type {Recap, RecapRepo} from '../../models/repositories';
import {workbookFile} from '../../services/workbook';
import {en} from '../../translation/resources/en';
import {id} from '../../translation/resources/id';

/** The file that Recap shares on a phone in this language. */
export const exportRecap = async (
  logs: RecapRepo,
  recap: Recap,
  format: 'csv' | 'workbook',
  lng = 'en',
) => {
  const resources = {en: {translation: en}, id: {translation: id}};
  await i18next.init({resources, lng, interpolation: {escapeValue: false}});
  const {files} = await recapParcel({logs, exporter: {workbookFile}}, recap, [format]);
  return files[0] as Extract<OutgoingFile, {pieces: unknown}>;
};
