import {usePreventRemove} from '@react-navigation/native';
import {t} from 'i18next';
import {useState} from 'react';
import {toImport, unitsAfter, volumeConflicts} from '../../models/import/batches';
import {withStatus, type ImportPlan} from '../../models/import/plan';
import {sumTotals} from '../../models/totals';
import {Confirmation} from '../app/ConfirmDialog';
import {useServices} from '../app/services-context';
import {useWrite} from '../app/use-write';
import {useExportAllEntries} from '../entries/use-export-all';
import {ActionButton} from '../ui/ActionButton';
import {inPortal} from '../ui/AppDialog';
import {ErrorNotice} from '../ui/ErrorNotice';
import {Notice} from '../ui/Notice';
import {asList, unitChanges} from './BeforeAfter';
import type {ChangeDraft, Draft} from './use-draft';
import {VerdictNotice} from './VerdictNotice';
import {Working} from './Working';

/** What the plan brings in. An export's entries come before its logs. */
export const wordAdded = (plan: ImportPlan) => {
  const added = withStatus(plan, 'added');
  const count = added.filter(row => !row.stored).length;
  const [first, second] = [t('common.entries', {count: added.length}), t('common.logs', {count})];
  return !plan.hasEntries ? second : count > 0 ? t('import.both', {first, second}) : first;
};

export const wordDeleted = ({before}: ImportPlan) =>
  t('import.both', {
    first: t('common.logs', {count: before.logs.count}),
    second: t('common.entries', {count: sumTotals(before.units).count}),
  });

type DialogProps = {plan: ImportPlan; onConfirm: () => Promise<void>; onDismiss: () => void};

const ReplaceDialog = inPortal(({plan, ...dialog}: DialogProps) => {
  const exporting = useExportAllEntries();
  return (
    <Confirmation
      {...dialog}
      title={t('import.replaceTitle')}
      body={t('import.replaceBody', {deleted: wordDeleted(plan), added: wordAdded(plan)})}
      list={asList(unitChanges(plan.before.units, unitsAfter(plan)))}
      confirmLabel={t('import.replaceConfirm')}
      canConfirm={!exporting.isBusy}>
      <VerdictNotice {...plan.verdict} />
      {plan.before.units.length > 0 && exporting.controls}
    </Confirmation>
  );
});

type Props = {
  plan: ImportPlan;
  draft: Draft;
  isSaving: boolean;
  onChange: ChangeDraft;
  onSavingChange: (isSaving: boolean) => void;
  onImported: (plan: ImportPlan) => void;
};

/** The button that writes the plan, after a confirmation if it replaces everything. */
export const RunImport = ({plan, draft, isSaving, onChange, onSavingChange, onImported}: Props) => {
  const {logs} = useServices();
  const {run, error} = useWrite();
  const [isAsking, setAsking] = useState(false);
  const [fraction, setFraction] = useState(0);
  // The save would go on, but nobody would see how it ended.
  usePreventRemove(isSaving, () => {});

  const save = () =>
    run(async () => {
      setAsking(false);
      setFraction(0);
      onSavingChange(true);
      const batchId = await logs
        .importLogs(toImport(plan, draft), setFraction)
        .finally(() => onSavingChange(false));
      onChange({batchId});
      onImported(plan);
    });

  if (isSaving) {
    return <Working label={t('import.saving')} fraction={fraction} />;
  }
  const needsChoice = !draft.volumes && volumeConflicts(plan).length > 0;
  return (
    <>
      <ErrorNotice error={error} />
      {needsChoice && <Notice kind="info" text={t('ownExport.chooseFirst')} />}
      <ActionButton
        testID="import-run"
        kind={plan.rows.some(({status}) => status === 'added') ? 'main' : 'outlined'}
        label={t(`import.${plan.mode}Run`, {added: wordAdded(plan)})}
        disabled={needsChoice}
        onPress={plan.mode === 'replace' ? () => setAsking(true) : save}
      />
      {isAsking && (
        <ReplaceDialog plan={plan} onConfirm={save} onDismiss={() => setAsking(false)} />
      )}
    </>
  );
};
