import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Recap} from '../../models/repositories';
import type {Task} from '../../models/task';
import {layout} from '../../stylesheets';
import {ExportStatus} from '../app/ExportStatus';
import {useServices} from '../app/services-context';
import {useExport} from '../app/use-export';
import {recapParcel} from '../entries/recap-parcel';
import {TotalsLine} from '../entries/TotalsLine';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';

/** The grand total, and the export of what it covers. */
export const RecapFooter = ({recap}: {recap: Recap}) => {
  const {t} = useTranslation();
  const {logs, exporter} = useServices();
  const {share, save, ...state} = useExport(exporter);
  const [lastShared, setLastShared] = useState<keyof typeof parcels>('csv');

  const parcels = {
    csv: (task: Task) => recapParcel(logs, recap, task),
    excel: (task: Task) => recapParcel(logs, recap, task, exporter.workbookFile),
    summary: () => ({summary: recapParcel(logs, recap).summary}),
  };
  const sharing = (format: keyof typeof parcels) => () => {
    setLastShared(format);
    return share(parcels[format]);
  };
  // A failed share points to Save to device, which then saves what could not be shared.
  const saveToDevice = () =>
    save(parcels[state.outcome?.status === 'not-shared' ? lastShared : 'csv']);

  const disabled = state.isBusy || recap.total.count === 0;
  const secondary = {kind: 'plain', disabled, style: layout.grow} as const;

  return (
    <>
      <View accessible>
        <AppText size="small" tone="muted" style={layout.centredText}>
          {t('recap.grandTotal')}
        </AppText>
        <TotalsLine totals={recap.total} countID="recap-count" volumeID="recap-total" />
      </View>
      <ExportStatus {...state} />
      <ActionButton
        icon="export-variant"
        label={t('recap.export')}
        disabled={disabled}
        onPress={sharing('csv')}
      />
      <View style={layout.wrap}>
        <ActionButton
          {...secondary}
          testID="export-excel"
          label={t('recap.excel')}
          onPress={sharing('excel')}
        />
        <ActionButton {...secondary} label={t('recap.summary')} onPress={sharing('summary')} />
        <ActionButton {...secondary} label={t('recap.saveToDevice')} onPress={saveToDevice} />
      </View>
    </>
  );
};
