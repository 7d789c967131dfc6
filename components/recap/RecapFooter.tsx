import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ExportOutcome} from '../../models/device';
import type {Recap} from '../../models/repositories';
import {recapFiles} from '../../models/recap-files';
import {layout} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {Notice} from '../ui/Notice';
import {useServices} from '../app/services-context';
import {TotalsLine} from '../entries/TotalsLine';
import {useWrite} from '../app/use-write';
import {summaryWords} from './summary-words';

// When they do not fit side by side, Export is the upper one.
const styles = StyleSheet.create({buttons: {flexWrap: 'wrap-reverse'}});

/** The grand total, and the export of what it covers. */
export const RecapFooter = ({recap}: {recap: Recap}) => {
  const {t} = useTranslation();
  const {logs, exporter} = useServices();
  const {run, isBusy, error} = useWrite();
  const [outcome, setOutcome] = useState<ExportOutcome>();

  const exportButton = (how: 'share' | 'save') => ({
    disabled: isBusy || recap.total.count === 0,
    style: layout.grow,
    onPress: () =>
      run(async () => {
        setOutcome(undefined);
        const read = await logs.recapWithEntries(recap.groupBy, recap.range);
        setOutcome(await exporter[how](recapFiles(read.recap, read.entries, summaryWords(recap))));
      }),
  });

  return (
    <>
      <View accessible>
        <AppText size="small" tone="muted" style={layout.centredText}>
          {t('recap.grandTotal')}
        </AppText>
        <TotalsLine totals={recap.total} countID="recap-count" volumeID="recap-total" />
      </View>
      <Notice kind="error" text={error ? t('recap.exportFailed') : undefined} />
      {outcome?.status === 'saved' && <Notice kind="success" text={t('recap.saved')} />}
      {outcome?.status === 'kept' && (
        <Notice kind="info" text={t('recap.kept', {folder: outcome.folder})} />
      )}
      <View style={[layout.wrap, styles.buttons]}>
        <ActionButton kind="outlined" label={t('recap.saveToDevice')} {...exportButton('save')} />
        <ActionButton icon="export-variant" label={t('recap.export')} {...exportButton('share')} />
      </View>
    </>
  );
};
