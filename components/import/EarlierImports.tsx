import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import type {Repositories} from '../../models/app-services';
import type {EarlierImport} from '../../models/repositories';
import {showVolume} from '../../translation/figures';
import {formatMoment} from '../../translation/dates';
import {Confirmation} from '../app/ConfirmDialog';
import {ReadStatus} from '../app/ReadStatus';
import {useServices} from '../app/services-context';
import {useRead} from '../app/use-read';
import {ActionButton} from '../ui/ActionButton';
import {inPortal} from '../ui/AppDialog';
import {AppText} from '../ui/AppText';
import {Heading} from '../ui/Heading';
import {ListRow} from '../ui/ListRow';
import {asList, unitChanges} from './BeforeAfter';

const readImports = ({logs}: Repositories) => logs.earlierImports();

type DialogProps = {earlier: EarlierImport; onDone: () => void; onDismiss: () => void};

const TakeBackDialog = inPortal(
  ({earlier: {id, fileName, mode}, onDone, onDismiss}: DialogProps) => {
    const {t} = useTranslation();
    const {logs} = useServices();
    const {data, ...status} = useRead(useCallback(repos => repos.logs.previewTakeBack(id), [id]));
    const changes = data && [
      {name: t('takeBack.list'), before: data.before.logs, after: data.after.logs},
      ...unitChanges(data.before.units, data.after.units),
    ];
    return (
      <Confirmation
        title={t('takeBack.title', {file: fileName})}
        body={t(`takeBack.${mode}Body`)}
        list={asList(changes ?? [])}
        confirmLabel={t('takeBack.action')}
        canConfirm={!!data}
        onConfirm={() => logs.takeBack(id).then(onDone)}
        onDismiss={onDismiss}>
        {!data && <ReadStatus {...status} />}
        {!!data?.kept && <AppText size="bold">{t('takeBack.staying', {count: data.kept})}</AppText>}
      </Confirmation>
    );
  },
);

type Props = {isShown: boolean; onTakenBack: (fileName: string) => void; children: ReactNode};

/** The files that have changed anything, under `children`, each with a way to take it back. */
export const EarlierImports = ({isShown, onTakenBack, children}: Props) => {
  const {t} = useTranslation();
  const {data = [], error, reload} = useRead(readImports, isShown);
  const [asking, setAsking] = useState<EarlierImport>();

  const onDone = () => {
    onTakenBack(asking?.fileName ?? '');
    setAsking(undefined);
    reload();
  };
  const describe = ({logs, entries, updated, removed}: EarlierImport) =>
    [
      entries > 0 && t('common.entries', {count: entries}),
      logs.count > 0 &&
        `${t('common.logs', {count: logs.count})} · ${showVolume(logs.volume)}\u00A0m³`,
      updated > 0 && t('volumes.done', {count: updated}),
      removed > 0 && t('withdrawn.done', {count: removed}),
    ]
      .filter(Boolean)
      .join(' · ');
  const above = isShown && (
    <>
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
                {`${formatMoment(item.at)}\n${describe(item)}`}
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
