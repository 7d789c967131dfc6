import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Overview} from '../../models/entities';
import {toBatch, type ImportPlan} from '../../models/log-list/import-plan';
import {ActionButton} from '../ui/ActionButton';
import {ConfirmDialog} from '../app/ConfirmDialog';
import {ErrorNotice} from '../ui/ErrorNotice';
import {useServices} from '../app/services-context';
import {useWrite} from '../app/use-write';
import {Working} from './Working';

type Props = {
  plan: ImportPlan;
  fileName: string;
  isSaving: boolean;
  onSavingChange: (isSaving: boolean) => void;
  onImported: (plan: ImportPlan) => void;
};

/** The button that writes the plan, after a confirmation if it replaces everything. */
export const RunImport = ({plan, fileName, isSaving, onSavingChange, onImported}: Props) => {
  const {t} = useTranslation();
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
        label={t('import.run', {count: plan.added.length})}
        onPress={plan.mode === 'replace' ? askFirst : save}
      />
      {toDelete && (
        <ConfirmDialog
          title={t('import.replaceTitle')}
          body={t('import.replaceBody', {
            logs: t('common.logs', {count: toDelete.logCount}),
            entries: t('common.entries', {count: toDelete.loaded.count}),
            added: t('common.logs', {count: plan.added.length}),
          })}
          confirmLabel={t('import.replaceConfirm')}
          onConfirm={save}
          onDismiss={() => setToDelete(undefined)}
        />
      )}
    </>
  );
};
