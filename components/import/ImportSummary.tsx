import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {addedTotals} from '../../models/import/batches';
import {withStatus, type ImportPlan} from '../../models/import/plan';
import {layout} from '../../stylesheets';
import {showVolume} from '../../translation/figures';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {Screen} from '../ui/Screen';
import {Corrections} from './Corrections';
import {EntryFindings} from './EntryFindings';
import {RowNotes} from './RowNotes';
import {wordAdded, wordDeleted} from './RunImport';
import type {ChangeDraft, Draft} from './use-draft';
import {VerdictNotice} from './VerdictNotice';

type Props = {draft: Draft; plan: ImportPlan; onChange: ChangeDraft; onDone: () => void};

export const ImportSummary = ({draft, plan: written, onChange, onDone}: Props) => {
  const {t} = useTranslation();
  const [plan, setPlan] = useState(written);
  const added = addedTotals(withStatus(written, 'added'), draft.volumes);
  const skipped = withStatus(plan, 'skipped');
  const invalid = withStatus(plan, 'invalid').length;
  const leftOut = withStatus(plan, 'left-out').length;
  const repeats = skipped.filter(row => row.repeats).length;
  const whySkipped = [
    skipped.length > repeats &&
      t(plan.hasEntries ? 'ownExport.loadedCount' : 'import.knownCount', {
        count: skipped.length - repeats,
      }),
    repeats > 0 && t('import.repeatCount', {count: repeats}),
  ].filter(Boolean);
  const settle = (step: string) =>
    setPlan(
      step === 'withdrawn'
        ? {...plan, withdrawn: plan.withdrawn.filter(({unit}) => unit)}
        : {
            ...plan,
            rows: plan.rows.map(row =>
              row.status === 'skipped' ? {...row, stored: undefined} : row,
            ),
          },
    );

  return (
    <Screen footer={<ActionButton label={t('import.backHome')} onPress={onDone} />}>
      <RowNotes
        testID="import-summary"
        plan={plan}
        volumes={draft.volumes}
        opened={['clash', 'invalid', 'repeats']}>
        <View style={layout.block}>
          <View>
            <AppText role="alert" size="heading" tone="accent">
              {t('import.added', {added: plan.hasEntries ? wordAdded(written) : added.count})}
            </AppText>
            <AppText>
              {t('import.addedVolume', {volume: showVolume(added.volume), file: draft.fileName})}
            </AppText>
          </View>
          <VerdictNotice {...plan.verdict} />
          {plan.mode === 'replace' && (
            <AppText size="title">{t('import.deleted', {deleted: wordDeleted(plan)})}</AppText>
          )}
          <View>
            <AppText size="title">{t('import.skipped', {count: skipped.length})}</AppText>
            {skipped.length > 0 && <AppText tone="muted">{whySkipped.join(' · ')}</AppText>}
          </View>
          <AppText size="title" tone={invalid > 0 ? 'error' : 'text'}>
            {t('import.invalidCount', {count: invalid})}
          </AppText>
          {leftOut > 0 && (
            <AppText size="title">{t('import.leftOutCount', {count: leftOut})}</AppText>
          )}
          <EntryFindings plan={plan} />
          <Corrections {...{plan, draft, onChange}} onWritten={settle} />
        </View>
      </RowNotes>
    </Screen>
  );
};
