import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Repositories} from '../../models/app-services';
import type {ImportPlan} from '../../models/log-list/import-plan';
import {formatLogVolume, formatVolume} from '../../models/volume';
import {layout} from '../../stylesheets';
import {ReadStatus} from '../app/ReadStatus';
import {useServices} from '../app/services-context';
import {useRead} from '../app/use-read';
import {useWrite} from '../app/use-write';
import {LogNumberText} from '../entries/LogNumberText';
import {ActionButton} from '../ui/ActionButton';
import {AppDialog, inPortal} from '../ui/AppDialog';
import {AppText} from '../ui/AppText';
import {ListRow} from '../ui/ListRow';
import {Notice} from '../ui/Notice';
import {Finding} from './Findings';

type Logs = ImportPlan['otherVolumes'];

const styles = StyleSheet.create({
  change: {justifyContent: 'space-between', rowGap: 0},
  label: {paddingTop: 12},
});

const Change = ({of, from, to}: {of: ReactNode; from: string; to: string}) => {
  const {t} = useTranslation();
  return (
    <ListRow
      title={
        <View accessible style={[layout.wrap, styles.change]}>
          {of}
          <AppText aria-label={t('volumes.fromTo', {from, to})} tone="muted">
            {from} → <AppText size="bold">{to}</AppText>
          </AppText>
        </View>
      }
    />
  );
};

const Label = ({text}: {text: string}) => (
  <AppText size="smallBold" tone="accent" style={[layout.gutters, styles.label]}>
    {text}
  </AppText>
);

type DialogProps = {logs: Logs; onUpdated: () => void; onDismiss: () => void};

const UpdateDialog = inPortal(({logs, onUpdated, onDismiss}: DialogProps) => {
  const {t} = useTranslation();
  const services = useServices();
  const {run, isBusy, error} = useWrite();
  const {data: units, ...status} = useRead(
    useCallback((repos: Repositories) => repos.logs.unitChanges(logs), [logs]),
  );
  return (
    <AppDialog
      {...{isBusy, error, onDismiss}}
      title={t('volumes.title', {count: logs.length})}
      actions={
        <ActionButton
          testID="confirm"
          label={t('volumes.update')}
          disabled={isBusy || !units}
          onPress={() => run(() => services.logs.updateVolumes(logs).then(onUpdated))}
        />
      }
      list={{
        items: logs,
        renderItem: ({logNumber, keptVolume, volume}) => (
          <Change
            of={<LogNumberText text={logNumber} size="bold" />}
            from={formatLogVolume(keptVolume)}
            to={formatLogVolume(volume)}
          />
        ),
      }}>
      <AppText style={layout.gutters}>
        {t(units?.length === 0 ? 'volumes.noneLoaded' : 'volumes.body')}
      </AppText>
      {!units && <ReadStatus {...status} />}
      {!!units?.length && <Label text={t('volumes.units')} />}
      {units?.map(({unit, before, after}) => (
        <Change
          key={unit.id}
          of={
            <AppText size="bold" style={layout.shrink}>
              {unit.name}
            </AppText>
          }
          from={formatVolume(before)}
          to={formatVolume(after)}
        />
      ))}
      <Label text={t('volumes.logs')} />
    </AppDialog>
  );
});

type Props = {logs: Logs; isStale?: boolean; onUpdated: () => void};

/** Offers the file's volumes for logs that are in the list with another. */
export const OtherVolumes = ({logs, isStale, onUpdated}: Props) => {
  const {t} = useTranslation();
  const [asking, setAsking] = useState<Logs>();
  const [updatedCount, setUpdatedCount] = useState(0);

  const finish = () => {
    setUpdatedCount(asking?.length ?? 0);
    setAsking(undefined);
    onUpdated();
  };
  return (
    <>
      {logs.length > 0 ? (
        <Finding
          kind="info"
          text={t('volumes.differ', {count: logs.length})}
          action={
            <ActionButton
              testID="update-volumes"
              kind="outlined"
              label={t('volumes.open')}
              disabled={isStale}
              onPress={() => setAsking(logs)}
            />
          }
        />
      ) : (
        updatedCount > 0 && (
          <Notice kind="success" text={t('volumes.updated', {count: updatedCount})} />
        )
      )}
      {asking && (
        <UpdateDialog logs={asking} onUpdated={finish} onDismiss={() => setAsking(undefined)} />
      )}
    </>
  );
};
