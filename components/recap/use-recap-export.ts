import {getNumberFormatSettings} from 'react-native-localize';
import {MAX_WORKBOOK_ENTRIES} from '../../models/recap-files';
import type {Recap, RecapGroup} from '../../models/repositories';
import {useServices} from '../app/services-context';
import {useExport, type MakeParcel} from '../app/use-export';
import {recapParcel, type Format} from '../entries/recap-parcel';

export const useRecapExport = () => {
  const services = useServices();
  const exporting = useExport(services);
  // A spreadsheet with a decimal comma takes the CSV's volumes for text.
  const prefersWorkbook = getNumberFormatSettings().decimalSeparator === ',';

  const actionsFor = (recap: Recap, group?: RecapGroup) => {
    const parcel =
      (...formats: Format[]): MakeParcel =>
      task =>
        recapParcel(services, recap, [...formats, 'summary'], {...task, group});
    const savesWorkbook = prefersWorkbook && (group ?? recap.total).count <= MAX_WORKBOOK_ENTRIES;
    return {
      excel: () => exporting.share(parcel('workbook')),
      export: () => exporting.share(parcel('csv')),
      summary: () => exporting.share(parcel()),
      saveToDevice: () => exporting.save(savesWorkbook ? parcel('workbook', 'csv') : parcel('csv')),
    };
  };
  return {...exporting, prefersWorkbook, actionsFor};
};
