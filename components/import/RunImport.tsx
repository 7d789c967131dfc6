import {usePreventRemove} from '@react-navigation/native';
import {t} from 'i18next';
import {useState} from 'react';
import type {Overview} from '../../models/entities';
import {toBatch, type ImportPlan} from '../../models/log-list/import-plan';
import {ActionButton} from '../ui/ActionButton';
import {Confirmation} from '../app/ConfirmDialog';
import {ErrorNotice} from '../ui/ErrorNotice';
import {useServices} from '../app/services-context';
import {useWrite} from '../app/use-write';
import {useExportAllEntries} from '../entries/use-export-all';
import {inPortal} from '../ui/AppDialog';
import {Working} from './Working';

/** What the plan brings in: its logs, and an export's entries. */
const wordAdded = ({added, entries}: ImportPlan) => {
  const logs = t('common.logs', {count: added.length});
  const count = entries?.added.length;
  return count ? t('import.logsAndEntries', {logs, entries: t('common.entries', {count})}) : logs;
};

type DialogProps = {
  plan: ImportPlan;
  toDelete: Overview;
  onConfirm: () => Promise<void>;
  onDismiss: () => void;
};

const ReplaceDialog = inPortal(({plan, toDelete: {logCount, loaded}, ...dialog}: DialogProps) => {
  const exporting = useExportAllEntries();
  return (
    <Confirmation
      {...dialog}
      title={t('import.replaceTitle')}
      body={t('import.replaceBody', {
        logs: t('common.logs', {count: logCount}),
        entries: t('common.entries', {count: loaded.count}),
        added: wordAdded(plan),
      })}
      confirmLabel={t('import.replaceConfirm')}
      canConfirm={!exporting.isBusy}>
      {loaded.count > 0 && exporting.controls}
    </Confirmation>
  );
});

type Props = {
  plan: ImportPlan;
  fileName: string;
  isSaving: boolean;
  onSavingChange: (isSaving: boolean) => void;
  onImported: (plan: ImportPlan) => void;
};

/** The button that writes the plan, after a confirmation if it replaces everything. */
export const RunImport = ({plan, fileName, isSaving, onSavingChange, onImported}: Props) => {
  const {logs} = useServices();
  const {run, error} = useWrite();
  const [toDelete, setToDelete] = useState<Overview>();
  const [fraction, setFraction] = useState(0);
  // The save would go on, but nobody would see how it ended.
  usePreventRemove(isSaving, () => {});

  const save = () =>
    run(async () => {
      setToDelete(undefined);
      setFraction(0);
      onSavingChange(true);
      await logs
        .importLogs(toBatch(plan, fileName), setFraction)
        .finally(() => onSavingChange(false));
      onImported(plan);
    });
  const askFirst = () => run(async () => setToDelete(await logs.overview()));

  if (isSaving) {
    return <Working label={t('import.saving')} fraction={fraction} />;
  }
  return (
    <>
      <ErrorNotice error={error} />
      <ActionButton
        testID="import-run"
        kind={plan.added.length > 0 || plan.entries?.added.length ? 'main' : 'outlined'}
        label={t('import.run', {added: wordAdded(plan)})}
        onPress={plan.mode === 'replace' ? askFirst : save}
      />
      {toDelete && (
        <ReplaceDialog
          {...{plan, toDelete}}
          onConfirm={save}
          onDismiss={() => setToDelete(undefined)}
        />
      )}
    </>
  );
};
