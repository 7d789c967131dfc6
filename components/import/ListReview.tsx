import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ImportMode} from '../../models/entities';
import {hasValidRows, type ImportPlan} from '../../models/log-list/import-plan';
import {isComplete, suggestMapping} from '../../models/log-list/mapping';
import {layout} from '../../stylesheets';
import {AppText} from '../ui/AppText';
import {Choices} from '../ui/Choices';
import {Heading} from '../ui/Heading';
import {Notice} from '../ui/Notice';
import {ReadStatus} from '../app/ReadStatus';
import {Screen} from '../ui/Screen';
import {ColumnMapping} from './ColumnMapping';
import {FileFacts} from './FileFacts';
import {PlanFigures} from './PlanFigures';
import {PreviewTable} from './PreviewTable';
import {RowNotes} from './RowNotes';
import {RunImport} from './RunImport';
import {useImportPlan} from './use-import-plan';
import type {ListFile} from './use-list-file';
import {Working} from './Working';

const MODES: ImportMode[] = ['add', 'replace'];

type Props = {
  file: ListFile;
  onChoose: () => void;
  onCancel: () => void;
  onImported: (plan: ImportPlan) => void;
};

/** Shows what an import would do, before anything is written. */
export const ListReview = ({file, onChoose, onCancel, onImported}: Props) => {
  const {t} = useTranslation();
  const {list} = file;
  const [mapping, setMapping] = useState(() => suggestMapping(list));
  const [mode, setMode] = useState<ImportMode>('add');
  const [isSaving, setSaving] = useState(false);
  const {plan, fraction, ...status} = useImportPlan(list, mapping, mode);

  const nextStep = () => {
    if (list.rows.length === 0) {
      return <Notice kind="error" text={t('import.noRows')} />;
    }
    if (!isComplete(mapping)) {
      return <Notice kind="info" text={t('import.columnsNotFound')} />;
    }
    if (status.hasFailed) {
      return <ReadStatus {...status} />;
    }
    if (!plan) {
      return <Working label={t('import.checking')} fraction={fraction} onCancel={onCancel} />;
    }
    return hasValidRows(plan) ? (
      <RunImport
        {...{plan, isSaving, onImported}}
        fileName={file.name}
        onSavingChange={setSaving}
      />
    ) : (
      <Notice kind="error" text={t('writeError.no-logs')} />
    );
  };

  return (
    <Screen footer={nextStep()}>
      <RowNotes plan={plan}>
        <FileFacts file={file} onChoose={isSaving ? undefined : onChoose} />
        {list.rows.length > 0 && (
          <View style={isSaving && layout.untouchable}>
            <View style={layout.block}>
              <Choices
                label={t('import.mode')}
                options={MODES}
                labelOf={option => t(`import.${option}`)}
                value={mode}
                onChange={setMode}
              />
              <AppText size="small" tone={mode === 'add' ? 'muted' : 'error'}>
                {t(`import.${mode}Hint`)}
              </AppText>
              {isComplete(mapping) && <PlanFigures plan={plan} />}
            </View>
            <Heading title={t('import.columns')} />
            <ColumnMapping list={list} mapping={mapping} onChange={setMapping} />
            <Heading title={t('import.preview')} />
            <PreviewTable list={list} mapping={mapping} plan={plan} />
          </View>
        )}
      </RowNotes>
    </Screen>
  );
};
