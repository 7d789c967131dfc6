import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList} from 'react-native';
import {PARTY_KINDS, type PartyKind} from '../../models/entities';
import {layout} from '../../stylesheets';
import {ConfirmDialog} from '../app/ConfirmDialog';
import {ReadStatus} from '../app/ReadStatus';
import {useServices} from '../app/services-context';
import {useRead} from '../app/use-read';
import {resetResultsStore} from '../entries/results-store';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {Heading} from '../ui/Heading';
import {Notice} from '../ui/Notice';
import {Screen} from '../ui/Screen';
import {About} from './About';
import {ClearAllData} from './ClearAllData';
import {PartyRow} from './PartyRow';
import {RenameDialog} from './RenameDialog';

/** A longer list starts cut to this, so that what is under it stays within reach. */
const FIRST_NAMES = 5;

export const SettingsScreen = () => {
  const {t} = useTranslation();
  const {parties} = useServices();
  const {data: usage, ...status} = useRead(useCallback(repos => repos.parties.listUsage(), []));
  const [shownWhole, setShownWhole] = useState<PartyKind[]>([]);
  const [action, setAction] = useState<{rename?: string; remove?: string}>({});
  // By id, so that a refusal goes when Clear all data takes its party.
  const [renaming, removing] = [action.rename, action.remove].map(id =>
    usage?.find(party => party.id === id),
  );

  const namesOf = (kind: PartyKind) => usage?.filter(party => party.kind === kind) ?? [];
  const sections = PARTY_KINDS.map(key => {
    const all = namesOf(key);
    return {
      key,
      count: all.length,
      data: shownWhole.includes(key) ? all : all.slice(0, FIRST_NAMES),
    };
  });

  const close = () => setAction({});
  const onChanged = () => {
    close();
    // Input Results' filters may hold the old name.
    resetResultsStore();
    status.reload();
  };

  const underList = ({key, count, data}: (typeof sections)[number]) => {
    if (count === 0) {
      return (
        <AppText tone="muted" style={layout.gutters}>
          {t('settings.emptyList')}
        </AppText>
      );
    }
    return count === data.length ? null : (
      <ActionButton
        kind="plain"
        label={t(`settings.showAll.${key}`, {count})}
        onPress={() => setShownWhole([...shownWhole, key])}
      />
    );
  };

  // In the footer it is seen wherever the row is.
  const refusal = !!removing?.entryCount && (
    <Notice kind="error" text={t('settings.inUse', {name: removing.name})} />
  );

  return (
    <Screen footer={refusal}>
      <SectionList
        sections={usage ? sections : []}
        stickySectionHeadersEnabled={false}
        initialNumToRender={30}
        windowSize={5}
        onScrollBeginDrag={close}
        renderSectionHeader={({section}) => <Heading title={t(`settings.lists.${section.key}`)} />}
        renderItem={({item}) => (
          <PartyRow
            party={item}
            onRename={() => setAction({rename: item.id})}
            onRemove={() => setAction({remove: item.id})}
          />
        )}
        renderSectionFooter={({section}) => underList(section)}
        ListEmptyComponent={<ReadStatus {...status} />}
        ListFooterComponent={
          <>
            <Heading title={t('settings.data')} />
            <ClearAllData />
            <About />
          </>
        }
      />
      {renaming && (
        <RenameDialog
          party={renaming}
          others={namesOf(renaming.kind).filter(({id}) => id !== renaming.id)}
          onRenamed={() => {
            // Its new name may sort past the first few.
            setShownWhole([...shownWhole, renaming.kind]);
            onChanged();
          }}
          onDismiss={close}
        />
      )}
      {removing?.entryCount === 0 && (
        <ConfirmDialog
          title={t('settings.removeTitle', {name: removing.name})}
          body={t('settings.removeBody')}
          confirmLabel={t('common.delete')}
          onConfirm={() => parties.remove(removing.id).then(onChanged)}
          onDismiss={close}
        />
      )}
    </Screen>
  );
};
