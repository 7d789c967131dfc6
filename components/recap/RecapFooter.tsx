import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Recap} from '../../models/repositories';
import {layout} from '../../stylesheets';
import {ExportStatus} from '../app/ExportStatus';
import {useServices} from '../app/services-context';
import {useExport, type MakeParcel} from '../app/use-export';
import {recapParcel} from '../entries/recap-parcel';
import {TotalsLine} from '../entries/TotalsLine';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';

/** The grand total, and the export of what it covers. */
export const RecapFooter = ({recap}: {recap: Recap}) => {
  const {t} = useTranslation();
  const {logs, exporter} = useServices();
  const {share, save, ...state} = useExport(exporter);

  const csv: MakeParcel = task => recapParcel(logs, recap, task);
  const summary: MakeParcel = () => ({summary: recapParcel(logs, recap).summary});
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
        onPress={() => share(csv)}
      />
      <View style={layout.wrap}>
        <ActionButton {...secondary} label={t('recap.summary')} onPress={() => share(summary)} />
        <ActionButton {...secondary} label={t('recap.saveToDevice')} onPress={() => save(csv)} />
      </View>
    </>
  );
};
