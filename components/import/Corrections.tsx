import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {otherVolumes, toRemoval, toUpdate} from '../../models/import/batches';
import type {ImportPlan, PlanRow} from '../../models/import/plan';
import {mayBeOtherLogs} from '../../models/import/revision';
import type {ImportBatch, StoredLog} from '../../models/repositories';
import {layout} from '../../stylesheets';
import {showLogVolume} from '../../translation/figures';
import {Confirmation} from '../app/ConfirmDialog';
import {ReadStatus} from '../app/ReadStatus';
import {useServices} from '../app/services-context';
import {useRead} from '../app/use-read';
import {LogRow} from '../entries/LogRow';
import {ActionButton} from '../ui/ActionButton';
import {inPortal} from '../ui/AppDialog';
import {AppText} from '../ui/AppText';
import {Choices} from '../ui/Choices';
import {Notice} from '../ui/Notice';
import {BeforeAfter, unitChanges, type Change} from './BeforeAfter';
import type {ChangeDraft, Draft} from './use-draft';

const STEPS = {
  volumes: {testID: 'update-volumes', toBatch: toUpdate},
  withdrawn: {testID: 'remove-withdrawn', toBatch: toRemoval},
};
type Step = keyof typeof STEPS;
type Log = PlanRow | StoredLog;

const styles = StyleSheet.create({
  // Large text sends the button to a line of its own.
  notice: {flexGrow: 1, flexShrink: 1, flexBasis: 150},
});

const renderItem = (item: Change | Log) => {
  if ('before' in item) {
    return <BeforeAfter {...item} />;
  }
  const volumes = 'stored' in item ? [item.stored?.volume, item.volume] : [item.volume];
  return (
    <LogRow
      isCompact
      logNumber={item.logNumber}
      detail={`${volumes.map(volume => showLogVolume(volume ?? 0)).join(' → ')} m³`}
    />
  );
};

type DialogProps = {
  step: Step;
  logs: Log[];
  batch: ImportBatch;
  onDone: (id: string) => void;
  onDismiss: () => void;
};

const StepDialog = inPortal(({step, logs, batch, onDone, onDismiss}: DialogProps) => {
  const {t} = useTranslation();
  const services = useServices();
  const {data, ...status} = useRead(useCallback(repos => repos.logs.previewImport(batch), [batch]));
  const changes = data ? unitChanges(data.before.units, data.after.units) : [];
  return (
    <Confirmation
      title={t(`${step}.title`, {count: logs.length})}
      body={t(`${step}.body`)}
      confirmLabel={t(`${step}.confirm`)}
      canConfirm={!!data}
      list={{items: [...changes, ...logs], renderItem}}
      onConfirm={() => services.logs.importLogs(batch).then(onDone)}
      onDismiss={onDismiss}>
      {data ? (
        changes.length === 0 && <AppText>{t('volumes.noChange')}</AppText>
      ) : (
        <ReadStatus {...status} />
      )}
    </Confirmation>
  );
});

type Props = {
  plan: ImportPlan;
  draft: Draft;
  isStale?: boolean;
  onChange: ChangeDraft;
  onWritten: (step: Step) => void;
};

/** Add data only adds. Taking a file's volumes, and removing what it drops, are steps of their own. */
export const Corrections = ({plan, draft, isStale, onChange, onWritten}: Props) => {
  const {t} = useTranslation();
  const [asking, setAsking] = useState<Omit<DialogProps, 'onDone' | 'onDismiss'>>();
  const [done, setDone] = useState<string>();
  const found = useMemo(
    () => ({
      volumes: otherVolumes(plan),
      withdrawn: plan.withdrawn.filter(({unit}) => unit === null),
      needsAnswer: mayBeOtherLogs(plan.rows) && (!plan.hasEntries || otherVolumes(plan).length > 0),
    }),
    [plan],
  );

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
            onPress={() => {
              setDone(undefined);
              setAsking({step, logs: found[step], batch: STEPS[step].toBatch(plan, draft)});
            }}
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
      {asking && (
        <StepDialog
          {...asking}
          onDismiss={() => setAsking(undefined)}
          onDone={batchId => {
            setDone(t(`${asking.step}.done`, {count: asking.logs.length}));
            setAsking(undefined);
            onChange({batchId});
            onWritten(asking.step);
          }}
        />
      )}
    </>
  );
};
