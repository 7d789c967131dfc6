import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {otherVolumes, removableLogs, toRemoval, toUpdate} from '../../models/import/batches';
import type {ImportPlan} from '../../models/import/plan';
import {mayBeOtherLogs} from '../../models/import/revision';
import {layout} from '../../stylesheets';
import {useServices} from '../app/services-context';
import {ActionButton} from '../ui/ActionButton';
import {Choices} from '../ui/Choices';
import {Notice} from '../ui/Notice';
import {PreviewDialog, type Question} from './PreviewDialog';
import type {ChangeDraft, Draft} from './use-draft';

const STEPS = {
  volumes: {testID: 'update-volumes', toBatch: toUpdate},
  withdrawn: {testID: 'remove-withdrawn', toBatch: toRemoval},
};
type Step = keyof typeof STEPS;

const styles = StyleSheet.create({
  // Large text sends the button to a line of its own.
  notice: {flexGrow: 1, flexShrink: 1, flexBasis: 150},
});

type Props = {
  plan: ImportPlan;
  draft: Draft;
  isStale?: boolean;
  onChange: ChangeDraft;
  onWritten: (step: Step) => void;
};

/** Add data only adds. Updating volumes and removing logs are steps of their own. */
export const Corrections = ({plan, draft, isStale, onChange, onWritten}: Props) => {
  const {t} = useTranslation();
  const {logs} = useServices();
  const [asking, setAsking] = useState<Question>();
  const [done, setDone] = useState<string>();
  const found = useMemo(() => {
    const volumes = otherVolumes(plan);
    const needsAnswer = mayBeOtherLogs(plan.rows) && (!plan.hasEntries || volumes.length > 0);
    return {volumes, withdrawn: removableLogs(plan), needsAnswer};
  }, [plan]);

  const ask = (step: Step) => {
    const batch = STEPS[step].toBatch(plan, draft);
    const count = found[step].length;
    setDone(undefined);
    setAsking({
      title: t(`${step}.title`, {count}),
      body: t(`${step}.body`),
      confirmLabel: t(`${step}.confirm`),
      logs: found[step],
      preview: repos => repos.logs.previewImport(batch),
      async onConfirm() {
        onChange({batchId: await logs.importLogs(batch)});
        setDone(t(`${step}.done`, {count}));
        setAsking(undefined);
        onWritten(step);
      },
    });
  };
  const offer = (step: Step, count: number) =>
    count > 0 && (
      <View style={layout.wrap}>
        <View style={styles.notice}>
          <Notice kind="info" text={t(`${step}.differ`, {count})} />
        </View>
        {found[step].length > 0 && (
          <ActionButton
            testID={STEPS[step].testID}
            kind="outlined"
            label={t(`${step}.open`)}
            disabled={isStale}
            onPress={() => ask(step)}
          />
        )}
      </View>
    );

  return (
    <>
      {found.needsAnswer && (
        <>
          <Notice kind="error" text={t('sameLogs.question')} hint={t('sameLogs.hint')} />
          <Choices
            label={t('sameLogs.question')}
            options={['yes', 'no']}
            labelOf={answer => t(`sameLogs.${answer}`)}
            value={draft.areSameLogs}
            onChange={areSameLogs => onChange({areSameLogs})}
          />
          {draft.areSameLogs === 'no' && <Notice kind="info" text={t('sameLogs.advice')} />}
        </>
      )}
      {(!found.needsAnswer || draft.areSameLogs === 'yes') && (
        <>
          {offer('volumes', found.volumes.length)}
          {offer('withdrawn', plan.withdrawn.length)}
        </>
      )}
      <Notice kind="success" text={done} />
      {asking && <PreviewDialog {...asking} onDismiss={() => setAsking(undefined)} />}
    </>
  );
};
