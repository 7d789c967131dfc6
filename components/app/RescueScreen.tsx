import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Device, Rescued} from '../../models/app-services';
import {today} from '../../models/day';
import {PARTY_KINDS} from '../../models/entities';
import {DamageError, OpenError} from '../../models/errors';
import {LOST_NAME, savedEntryFiles} from '../../models/recap-files';
import {layout} from '../../stylesheets';
import {wordError} from '../../translation/errors';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {EmptyHint} from '../ui/EmptyHint';
import {ErrorDetails} from '../ui/ErrorDetails';
import {BarePage} from './BarePage';
import {EraseDialog} from './EraseDialog';
import {ExportStatus} from './ExportStatus';
import {ReadStatus} from './ReadStatus';
import {useExport} from './use-export';
import {useAsync} from './use-read';

const Findings = ({entries, count: all}: Rescued) => {
  const {t} = useTranslation();
  const count = entries.length;
  const incomplete = entries.filter(
    entry => entry.volume === null || PARTY_KINDS.some(kind => entry[kind] === LOST_NAME),
  );
  return count === 0 ? (
    <AppText size="bold">{t('rescue.none')}</AppText>
  ) : (
    <View>
      <AppText size="bold">
        {all ? t('rescue.readableOf', {count, all}) : t('rescue.readable', {count})}
      </AppText>
      {incomplete.length > 0 && (
        <AppText>{t('rescue.incomplete', {count: incomplete.length})}</AppText>
      )}
      {all !== count && <AppText>{t('rescue.compare')}</AppText>}
    </View>
  );
};

type Props = {
  error: unknown;
  device: Device;
  onRetry: () => void;
  onStartAfresh: () => Promise<void>;
};

/** Stands in for the app while its data cannot be used, and saves whatever can still be read. */
export const RescueScreen = ({error, device, onRetry, onStartAfresh}: Props) => {
  const {t} = useTranslation();
  const {storedData, screenLock} = device;
  const {title, hint = '', details} = wordError(error);
  const isDamaged = error instanceof DamageError;
  const isLasting = isDamaged || (error instanceof OpenError && error.fault === 'newer-than-app');
  const {data: rescued, ...status} = useAsync(
    useCallback(
      () => storedData.rescueEntries().finally(screenLock.stayAwake()),
      [storedData, screenLock],
    ),
  );
  const [isAsking, setAsking] = useState(false);
  const {save, ...saving} = useExport(device);

  const saveEntries = () =>
    save(async task => ({
      files: await savedEntryFiles(`rescued-entries-${today()}`, rescued?.entries ?? [], task),
    }));
  const saveFile = () => save(async () => ({files: [await storedData.copy()]}));
  // Every other action would close the file under a read, and cut it short.
  const isBusy = status.isStale || saving.isBusy;

  return (
    <BarePage>
      <EmptyHint title={title} hint={hint}>
        {!isDamaged && (
          <ActionButton label={t('common.retry')} disabled={isBusy} onPress={onRetry} />
        )}
      </EmptyHint>
      {(rescued || isLasting) && (
        <View style={layout.block}>
          {rescued ? <Findings {...rescued} /> : <ReadStatus {...status} />}
          <ActionButton
            testID="rescue"
            kind={isDamaged ? 'main' : 'outlined'}
            icon="tray-arrow-down"
            label={t('rescue.saveEntries')}
            disabled={isBusy || !rescued?.entries.length}
            onPress={saveEntries}
          />
          <AppText>{t('rescue.fileHint')}</AppText>
          <ActionButton
            kind="outlined"
            label={t('rescue.saveFile')}
            disabled={isBusy}
            onPress={saveFile}
          />
          <ExportStatus {...saving} />
        </View>
      )}
      <View style={layout.block}>
        {isLasting && (
          <>
            <AppText>{t('rescue.freshHint')}</AppText>
            <ActionButton
              kind="danger"
              label={t('rescue.fresh')}
              disabled={isBusy}
              onPress={() => setAsking(true)}
            />
          </>
        )}
        <ErrorDetails details={details} />
      </View>
      {isAsking && (
        <EraseDialog
          title={t('rescue.fresh')}
          body={t('rescue.freshBody')}
          onConfirm={onStartAfresh}
          onDismiss={() => setAsking(false)}
        />
      )}
    </BarePage>
  );
};
