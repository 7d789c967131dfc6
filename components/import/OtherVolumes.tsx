import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Repositories} from '../../models/app-services';
import type {ImportPlan} from '../../models/log-list/import-plan';
import type {UnitChange} from '../../models/repositories';
import {showLogVolume, showVolume} from '../../translation/figures';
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
import {Subheading} from '../ui/Subheading';
import {Finding} from './Findings';

type Logs = ImportPlan['otherVolumes'];

const styles = StyleSheet.create({
  change: {justifyContent: 'space-between', rowGap: 0},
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

/** A label, a unit or a log. There may be thousands of either. */
type Item = string | UnitChange | Logs[number];

const renderItem = (item: Item) => {
  if (typeof item === 'string') {
    return <Subheading title={item} />;
  }
  return 'unit' in item ? (
    <Change
      of={
        <AppText size="bold" style={layout.shrink}>
          {item.unit.name}
        </AppText>
      }
      from={showVolume(item.before)}
      to={showVolume(item.after)}
    />
  ) : (
    <Change
      of={<LogNumberText text={item.logNumber} size="bold" />}
      from={showLogVolume(item.keptVolume)}
      to={showLogVolume(item.volume)}
    />
  );
};

type DialogProps = {logs: Logs; onUpdated: () => void; onDismiss: () => void};

const UpdateDialog = inPortal(({logs, onUpdated, onDismiss}: DialogProps) => {
  const {t} = useTranslation();
  const services = useServices();
  const {run, isBusy, error} = useWrite();
  const {data: units, ...status} = useRead(
    useCallback((repos: Repositories) => repos.logs.unitChanges(logs), [logs]),
  );
  const unitItems: Item[] = units?.length ? [t('volumes.units'), ...units] : [];
  const items = unitItems.concat(t('volumes.logs'), logs);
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
      list={{items, renderItem}}>
      <AppText style={layout.gutters}>
        {t(units?.length === 0 ? 'volumes.noneLoaded' : 'volumes.body')}
      </AppText>
      {!units && <ReadStatus {...status} />}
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
