import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ImportMode} from '../../models/entities';
import {placeOf, type ImportPlan} from '../../models/import/plan';
import {layout} from '../../stylesheets';
import {ReadStatus} from '../app/ReadStatus';
import {AppText} from '../ui/AppText';
import {Choices} from '../ui/Choices';
import {Heading} from '../ui/Heading';
import {Notice} from '../ui/Notice';
import {Screen} from '../ui/Screen';
import {AllRows} from './AllRows';
import {ColumnMapping} from './ColumnMapping';
import {Corrections} from './Corrections';
import {EntryFindings, LogsOnlyToggle, VolumeChoice} from './EntryFindings';
import {FileFacts} from './FileFacts';
import type {OnOverride} from './NoteRow';
import {PlanFigures} from './PlanFigures';
import {PreviewTable} from './PreviewTable';
import {RowNotes} from './RowNotes';
import {RunImport} from './RunImport';
import type {ChangeDraft, Draft} from './use-draft';
import {useImportPlan} from './use-import-plan';
import {VerdictNotice} from './VerdictNotice';
import {Working} from './Working';

const MODES: ImportMode[] = ['add', 'replace'];

type Props = {
  draft: Draft;
  mode: ImportMode;
  onChange: ChangeDraft;
  onModeChange: (mode: ImportMode) => void;
  onChoose: () => void;
  onCancel: () => void;
  onImported: (plan: ImportPlan) => void;
};

/** Shows what an import would do, before anything is written. What decides it comes first. */
export const ListReview = ({draft, mode, onChange, onImported, ...props}: Props) => {
  const {t} = useTranslation();
  const {list} = draft;
  const {plan, lastPlan, mapping, isExport, needsColumns, error, fraction, replan} = useImportPlan(
    draft,
    mode,
  );
  const [isSaving, setSaving] = useState(false);
  const hasRows = list.rows.length > 0;
  const override: OnOverride = (rows, isWanted) => {
    const overrides = new Map(draft.overrides);
    rows.forEach(row => overrides.set(placeOf(row), isWanted));
    onChange({overrides});
  };

  const nextStep = () => {
    if (!hasRows) {
      return <Notice kind="error" text={t('import.noRows')} />;
    }
    if (needsColumns) {
      return <Notice kind="info" text={t('import.columnsNotFound')} />;
    }
    if (error !== undefined) {
      return <ReadStatus error={error} reload={replan} />;
    }
    if (!plan) {
      const label = t('import.checking');
      return <Working {...{label, fraction}} onCancel={lastPlan ? undefined : props.onCancel} />;
    }
    return plan.verdict.logs.count > 0 || plan.rows.some(row => row.group) ? (
      <RunImport {...{plan, draft, isSaving, onChange, onImported}} onSavingChange={setSaving} />
    ) : (
      <Notice kind="error" text={t('writeError.no-logs')} />
    );
  };

  const overview = (
    <View style={[layout.block, layout.tight]}>
      {lastPlan && <VerdictNotice {...lastPlan.verdict} />}
      <Choices
        label={t('import.mode')}
        options={MODES}
        labelOf={option => t(`import.${option}`)}
        value={mode}
        onChange={props.onModeChange}
      />
      <AppText size="small" tone={mode === 'add' ? 'muted' : 'error'}>
        {t(`import.${mode}Hint`)}
      </AppText>
      {lastPlan && (
        <>
          <PlanFigures plan={lastPlan} volumes={draft.volumes} isStale={!plan} />
          <VolumeChoice plan={lastPlan} {...{draft, onChange}} />
          <EntryFindings plan={lastPlan} />
          {/* Its last success must not stay beside a failed import. */}
          <Corrections
            key={String(isSaving)}
            plan={lastPlan}
            {...{draft, onChange}}
            isStale={!plan}
            onWritten={replan}
          />
        </>
      )}
    </View>
  );

  const columns = mapping && (
    <>
      {isExport && <LogsOnlyToggle {...{draft, onChange}} />}
      {(!isExport || draft.isLogsOnly) && <ColumnMapping {...{list, mapping, onChange}} />}
      {hasRows && (
        <>
          <Heading title={t('import.preview')} />
          {lastPlan && <AllRows rows={lastPlan.rows} onOverride={override} />}
          <PreviewTable list={list} mapping={mapping} plan={lastPlan} />
        </>
      )}
    </>
  );

  return (
    <Screen footer={nextStep()}>
      <View style={[layout.fill, isSaving && layout.untouchable]}>
        <RowNotes plan={lastPlan} volumes={draft.volumes} onOverride={override} below={columns}>
          <FileFacts
            name={draft.fileName}
            sheet={list.sheet}
            onChoose={isSaving ? undefined : props.onChoose}
          />
          {hasRows && overview}
        </RowNotes>
      </View>
    </Screen>
  );
};
