import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import type {Repositories} from '../../models/app-services';
import {toDay} from '../../models/day';
import type {Totals} from '../../models/entities';
import type {EarlierImport} from '../../models/repositories';
import {showVolume} from '../../translation/figures';
import {layout} from '../../stylesheets';
import {formatDay} from '../../translation/dates';
import {ConfirmDialog} from '../app/ConfirmDialog';
import {ReadStatus} from '../app/ReadStatus';
import {useServices} from '../app/services-context';
import {useRead} from '../app/use-read';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {Heading} from '../ui/Heading';
import {ListRow} from '../ui/ListRow';
import {Notice} from '../ui/Notice';

const readImports = ({logs}: Repositories) => logs.earlierImports();

const unloaded = ({logs, loaded}: EarlierImport): Totals => ({
  count: logs.count - loaded.count,
  volume: logs.volume - loaded.volume,
});

type DialogProps = {earlier: EarlierImport; onDone: () => void; onDismiss: () => void};

const TakeBackDialog = ({earlier, onDone, onDismiss}: DialogProps) => {
  const {t} = useTranslation();
  const {logs} = useServices();
  const {count, volume} = unloaded(earlier);
  return (
    <ConfirmDialog
      title={t('takeBack.title', {file: earlier.fileName})}
      body={
        count > 0 ? t('takeBack.body', {count, volume: showVolume(volume)}) : t('takeBack.nothing')
      }
      confirmLabel={t('takeBack.action')}
      canConfirm={count > 0}
      onConfirm={() => logs.takeBack(earlier.id).then(onDone)}
      onDismiss={onDismiss}>
      {earlier.loaded.count > 0 && (
        <AppText size="bold">{t('takeBack.staying', {count: earlier.loaded.count})}</AppText>
      )}
      {earlier.mayShareLogs && count > 0 && <AppText>{t('takeBack.shared')}</AppText>}
    </ConfirmDialog>
  );
};

/** The files whose logs are in the list, under `children`, each with a way to take it back. */
export const EarlierImports = ({isShown, children}: {isShown: boolean; children: ReactNode}) => {
  const {t} = useTranslation();
  const {data = [], error, reload} = useRead(readImports, isShown);
  const [asking, setAsking] = useState<EarlierImport>();
  const [takenBack, setTakenBack] = useState<EarlierImport>();

  const onDone = () => {
    setTakenBack(asking);
    setAsking(undefined);
    reload();
  };
  const above = isShown && (
    <>
      {takenBack && (
        <View style={layout.gutters}>
          <Notice
            kind="success"
            text={t('takeBack.done', {count: unloaded(takenBack).count, file: takenBack.fileName})}
            hint={
              takenBack.loaded.count > 0
                ? t('takeBack.staying', {count: takenBack.loaded.count})
                : undefined
            }
          />
        </View>
      )}
      {error !== undefined && <ReadStatus error={error} reload={reload} />}
      {data.length > 0 && <Heading title={t('takeBack.heading')} />}
    </>
  );

  return (
    <>
      <FlatList
        tabIndex={0}
        data={isShown ? data : []}
        ListHeaderComponent={
          <>
            {children}
            {above}
          </>
        }
        renderItem={({item}) => (
          <ListRow
            title={<AppText size="bold">{item.fileName}</AppText>}
            description={
              <AppText size="small" tone="muted">
                {[
                  formatDay(toDay(new Date(item.at))),
                  t('common.logs', {count: item.logs.count}),
                  `${showVolume(item.logs.volume)}\u00A0m³`,
                ].join(' · ')}
              </AppText>
            }
            action={
              <ActionButton
                testID="take-back"
                kind="plain"
                label={t('takeBack.action')}
                aria-label={t('takeBack.actionFor', {file: item.fileName})}
                onPress={() => setAsking(item)}
              />
            }
          />
        )}
      />
      {asking && (
        <TakeBackDialog earlier={asking} onDone={onDone} onDismiss={() => setAsking(undefined)} />
      )}
    </>
  );
};
