import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import type {Repositories} from '../../models/app-services';
import type {EarlierImport} from '../../models/repositories';
import {formatMoment} from '../../translation/dates';
import {showVolume} from '../../translation/figures';
import {ReadStatus} from '../app/ReadStatus';
import {useServices} from '../app/services-context';
import {useRead} from '../app/use-read';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {Heading} from '../ui/Heading';
import {ListRow} from '../ui/ListRow';
import {PreviewDialog, type Question} from './PreviewDialog';

const readImports = ({logs}: Repositories) => logs.earlierImports();

type Props = {isShown: boolean; onTakenBack: (fileName: string) => void; children: ReactNode};

/** The files that have changed anything, under `children`, each with a way to take it back. */
export const EarlierImports = ({isShown, onTakenBack, children}: Props) => {
  const {t} = useTranslation();
  const {data = [], error, reload} = useRead(readImports, isShown);
  const services = useServices();
  const [asking, setAsking] = useState<Question>();

  const ask = ({id, fileName, mode}: EarlierImport) =>
    setAsking({
      title: t('takeBack.title', {file: fileName}),
      body: t(`takeBack.${mode}Body`),
      confirmLabel: t('takeBack.action'),
      preview: ({logs}) => logs.previewTakeBack(id),
      async onConfirm() {
        await services.logs.takeBack(id);
        onTakenBack(fileName);
        setAsking(undefined);
        reload();
      },
    });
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
  const header = (
    <>
      {children}
      {isShown && error !== undefined && <ReadStatus error={error} reload={reload} />}
      {isShown && data.length > 0 && <Heading title={t('takeBack.heading')} />}
    </>
  );

  return (
    <>
      <FlatList
        tabIndex={0}
        data={isShown ? data : []}
        ListHeaderComponent={header}
        renderItem={({item}) => (
          <ListRow
            title={<AppText size="bold">{item.fileName}</AppText>}
            detail={`${formatMoment(item.at)}\n${describe(item)}`}
            action={
              <ActionButton
                testID="take-back"
                kind="plain"
                label={t('takeBack.action')}
                aria-label={t('takeBack.actionFor', {file: item.fileName})}
                onPress={() => ask(item)}
              />
            }
          />
        )}
      />
      {asking && <PreviewDialog {...asking} onDismiss={() => setAsking(undefined)} />}
    </>
  );
};
