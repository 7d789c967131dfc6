import {useTranslation} from 'react-i18next';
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
  const parcel: MakeParcel = async task =>
    recapParcel(
      services,
      await services.logs.recap('unit', {}),
      ['saved-entries', 'summary'],
      task,
    );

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
