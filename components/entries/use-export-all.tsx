import {useTranslation} from 'react-i18next';
import {today} from '../../models/day';
import {exportName, readEntries, savedEntryFiles} from '../../models/recap-files';
import {partOf} from '../../models/task';
import {ExportStatus} from '../app/ExportStatus';
import {useServices} from '../app/services-context';
import {useExport, type MakeParcel} from '../app/use-export';
import {ActionButton} from '../ui/ActionButton';
import {recapParcel} from './recap-parcel';

/** For a dialog that deletes entries, which must not be confirmed while `isBusy`. */
export const useExportAllEntries = () => {
  const {t} = useTranslation();
  const services = useServices();
  const {share, ...state} = useExport(services);
  const parcel: MakeParcel = async task => {
    const recap = await services.logs.recap('unit', {});
    const entries = await readEntries(services.logs, recap, partOf(task, 0, 0.5));
    const files = await savedEntryFiles(
      exportName(recap, today()),
      entries.flat(),
      partOf(task, 0.5, 1),
    );
    return {...(await recapParcel(services, recap, ['summary'])), files};
  };

  const controls = (
    <>
      <ActionButton
        kind="outlined"
        icon="export-variant"
        label={t('export.allEntries')}
        disabled={state.isBusy}
        onPress={() => share(parcel)}
      />
      <ExportStatus {...state} />
    </>
  );
  return {controls, isBusy: !!state.isBusy};
};
