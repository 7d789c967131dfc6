import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ImportMode} from '../../models/entities';
import {hasValidRows, type ImportPlan} from '../../models/log-list/import-plan';
import {findExportColumns} from '../../models/own-export/check-export';
import {layout} from '../../stylesheets';
import {ReadStatus} from '../app/ReadStatus';
import {AppText} from '../ui/AppText';
import {Choices} from '../ui/Choices';
import {Heading} from '../ui/Heading';
import {Notice} from '../ui/Notice';
import {Screen} from '../ui/Screen';
import {ColumnMapping} from './ColumnMapping';
import type {ChangeDraft, Draft} from './draft';
import {FileFacts} from './FileFacts';
import {EntryFindings, ListFindings} from './Findings';
import {HeaderRow} from './HeaderRow';
import {OtherVolumes} from './OtherVolumes';
import {PlanFigures} from './PlanFigures';
import {PreviewTable} from './PreviewTable';
import {RowNotes} from './RowNotes';
import {RunImport} from './RunImport';
import {useImportPlan} from './use-import-plan';
import {Working} from './Working';

const MODES: ImportMode[] = ['add', 'replace'];

type Props = {
  draft: Draft;
  onChange: ChangeDraft;
  onChoose: () => void;
  onCancel: () => void;
  onImported: (plan: ImportPlan) => void;
};

/** Shows what an import would do, before anything is written. What decides it comes first. */
export const ListReview = ({draft, onChange, onChoose, onCancel, onImported}: Props) => {
  const {t} = useTranslation();
  const {fileName, list, mode, bringsEntries, wishes} = draft;
  const exportColumns = useMemo(() => findExportColumns(list), [list]);
  const asExport = bringsEntries ? exportColumns : undefined;
  const {canPlan, plan, lastPlan, error, fraction, replan} = useImportPlan(draft, asExport);
  const [isSaving, setSaving] = useState(false);
  const hasRows = list.rows.length > 0;

  const nextStep = () => {
    if (!hasRows) {
      return <Notice kind="error" text={t('import.noRows')} />;
    }
    if (!canPlan) {
      return <Notice kind="info" text={t('import.columnsNotFound')} />;
    }
    if (error !== undefined) {
      return <ReadStatus error={error} reload={replan} />;
    }
    if (!plan) {
      const label = t('import.checking');
      return <Working {...{label, fraction}} onCancel={lastPlan ? undefined : onCancel} />;
    }
    return hasValidRows(plan) ? (
      <RunImport {...{plan, fileName, isSaving, onImported}} onSavingChange={setSaving} />
    ) : (
      <Notice kind="error" text={t('writeError.no-logs')} />
    );
  };

  const overview = (
    <View style={layout.block}>
      <Choices
        label={t('import.mode')}
        options={MODES}
        labelOf={option => t(`import.${option}`)}
        value={mode}
        onChange={option => onChange({mode: option})}
      />
      <AppText size="small" tone={mode === 'add' ? 'muted' : 'error'}>
        {t(`import.${mode}Hint`)}
      </AppText>
      {canPlan && <PlanFigures plan={plan} firstLogs={lastPlan?.checked.logs} />}
      {lastPlan && (
        <>
          {exportColumns && (
            <EntryFindings
              entries={lastPlan.entries}
              onToggle={() => onChange({bringsEntries: !bringsEntries})}
            />
          )}
          <ListFindings plan={lastPlan} />
          <OtherVolumes logs={lastPlan.otherVolumes} isStale={!plan} onUpdated={replan} />
        </>
      )}
    </View>
  );

  const columns = (
    <>
      {!asExport && (
        <>
          <Heading title={t('import.columns')} />
          {hasRows && (
            <ColumnMapping
              list={list}
              mapping={draft.mapping}
              onChange={mapping => onChange({mapping})}
            />
          )}
          <HeaderRow list={list} onChange={onChange} />
        </>
      )}
      {hasRows && (
        <>
          <Heading title={t('import.preview')} />
          <PreviewTable list={list} mapping={asExport?.mapping ?? draft.mapping} plan={lastPlan} />
        </>
      )}
    </>
  );

  return (
    <Screen footer={nextStep()}>
      <View style={[layout.fill, isSaving && layout.untouchable]}>
        <RowNotes
          plan={lastPlan}
          onWish={(row, isWanted) => onChange({wishes: new Map(wishes).set(row, isWanted)})}
          below={columns}>
          <FileFacts name={fileName} list={list} onChoose={isSaving ? undefined : onChoose} />
          {hasRows && overview}
        </RowNotes>
      </View>
    </Screen>
  );
};
