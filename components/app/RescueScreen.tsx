import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Device} from '../../models/app-services';
import {today} from '../../models/day';
import {PARTY_KINDS} from '../../models/entities';
import type {DamageError} from '../../models/errors';
import {csvFile, type CsvEntry} from '../../models/recap-files';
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

const PAGE = 500;

const inPages = (entries: CsvEntry[]) =>
  Array.from({length: Math.ceil(entries.length / PAGE)}, (_, page) =>
    entries.slice(page * PAGE, (page + 1) * PAGE),
  );

const isIncomplete = (entry: CsvEntry) =>
  entry.volume === null || PARTY_KINDS.some(kind => !entry[kind]);

const Findings = ({entries}: {entries: CsvEntry[]}) => {
  const {t} = useTranslation();
  const incomplete = entries.filter(isIncomplete).length;
  return entries.length === 0 ? (
    <AppText size="bold">{t('rescue.none')}</AppText>
  ) : (
    <View>
      <AppText size="bold">{t('rescue.readable', {count: entries.length})}</AppText>
      {incomplete > 0 && <AppText>{t('rescue.incomplete', {count: incomplete})}</AppText>}
      <AppText>{t('rescue.compare')}</AppText>
    </View>
  );
};

type Props = {damage: DamageError; device: Device; onStartAfresh: () => Promise<void>};

/** The way out of a damaged database: save what can be saved, then start afresh. */
export const RescueScreen = ({damage, device: {storedData, exporter}, onStartAfresh}: Props) => {
  const {t} = useTranslation();
  const {title, hint = '', details} = wordError(damage);
  const [{entries, error}, setRead] = useState<{entries?: CsvEntry[]; error?: unknown}>({});
  const [isAsking, setAsking] = useState(false);
  const savingEntries = useExport(exporter);
  const savingFile = useExport(exporter);

  useEffect(() => {
    if (error === undefined) {
      storedData.rescueEntries().then(
        rescued => setRead({entries: rescued}),
        (failure: unknown) => setRead({error: failure}),
      );
    }
  }, [storedData, error]);

  const saveEntries = () =>
    savingEntries.save(() => ({
      file: csvFile(`rescued-entries-${today()}`, inPages(entries ?? [])),
    }));
  const saveFile = () => savingFile.save(async () => ({file: await storedData.copy()}));
  // The copy and the fresh start would both close the file under a read, and cut it short.
  const isBusy = (!entries && error === undefined) || savingEntries.isBusy || savingFile.isBusy;

  return (
    <BarePage>
      <EmptyHint title={title} hint={hint} />
      <View style={layout.block}>
        {entries ? (
          <Findings entries={entries} />
        ) : (
          <ReadStatus error={error} reload={() => setRead({})} />
        )}
        <ActionButton
          testID="rescue"
          icon="tray-arrow-down"
          label={t('rescue.saveEntries')}
          disabled={isBusy || !entries?.length}
          onPress={saveEntries}
        />
        <ExportStatus {...savingEntries} />
      </View>
      <View style={layout.block}>
        <AppText>{t('rescue.fileHint')}</AppText>
        <ActionButton
          kind="outlined"
          label={t('rescue.saveFile')}
          disabled={isBusy}
          onPress={saveFile}
        />
        <ExportStatus {...savingFile} />
      </View>
      <View style={layout.block}>
        <AppText>{t('rescue.freshHint')}</AppText>
        <ActionButton
          kind="danger"
          label={t('rescue.fresh')}
          disabled={isBusy}
          onPress={() => setAsking(true)}
        />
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
