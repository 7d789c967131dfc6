import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState, type ComponentRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState, ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {SafeAreaView} from 'react-native-safe-area-context';
import type {LoadEntry, Preferences} from '../../models/entities';
import {completeSession} from '../../models/session';
import {layout} from '../../stylesheets';
import {ReadStatus} from '../app/ReadStatus';
import type {ScreenProps} from '../app/routes';
import {useServices} from '../app/services-context';
import {DeleteEntryDialog} from '../entries/DeleteEntryDialog';
import {NoList} from '../entries/NoList';
import {Heading} from '../ui/Heading';
import {Screen} from '../ui/Screen';
import {DateQuestion} from './DateQuestion';
import {LatestEntries} from './LatestEntries';
import {NumberEntry} from './NumberEntry';
import {RefusalCount, RefusalsDialog} from './Refusals';
import {ResultBand} from './ResultBand';
import {SessionBar} from './SessionBar';
import {SessionPanel} from './SessionPanel';
import {SessionTotals} from './SessionTotals';
import {useActions, useLoadEntry} from './use-load-entry';

// On a small phone, every point above the keyboard is needed for two suggestions.
const TALL_FROM = 720;
const styles = StyleSheet.create({roomy: {paddingVertical: 8}, above: {paddingBottom: 8}});

const Recording = ({preferences}: {preferences: Preferences}) => {
  const {t} = useTranslation();
  const waiting = useLoadEntry(state => state.waiting);
  const {undo, dismissResult} = useActions();
  const [isChanging, setChanging] = useState(false);
  const picker = useLoadEntry(state => state.picker);
  const hasResult = useLoadEntry(state => !!state.result);
  const [dialog, setDialog] = useState<'refusals' | LoadEntry>();
  const closeDialog = () => setDialog(undefined);
  const showRefusals = () => {
    dismissResult();
    setDialog('refusals');
  };
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const isTall = useWindowDimensions().height >= TALL_FROM;
  const session = completeSession(preferences);

  const panel = (
    <SessionPanel
      preferences={preferences}
      onDone={() => {
        setChanging(false);
        scroll.current?.scrollTo({y: 0, animated: false});
      }}
    />
  );
  const focusRule = {
    isUnderDialog: !!(dialog ?? waiting),
    yields: picker === 'name',
    isSilent: !!picker,
  };

  return (
    <Screen>
      {session ? (
        // The result stays in sight while the panel is scrolled.
        <ScrollView ref={scroll} keyboardShouldPersistTaps="always" stickyHeaderIndices={[2]}>
          <SessionBar
            session={session}
            isChanging={isChanging}
            onToggle={() => setChanging(!isChanging)}
          />
          <View style={[layout.row, layout.gutters, isTall && styles.roomy]}>
            <SessionTotals />
            <RefusalCount onPress={showRefusals} />
          </View>
          <View style={isTall && styles.above}>
            <ResultBand testID="last-result" />
          </View>
          <NumberEntry focusRule={focusRule} panel={isChanging && panel}>
            <LatestEntries onUndo={setDialog} />
          </NumberEntry>
        </ScrollView>
      ) : (
        <ScrollView keyboardShouldPersistTaps="always">
          <Heading title={t('loadEntry.chooseSession')} />
          {panel}
        </ScrollView>
      )}
      {(picker || dialog === 'refusals') && hasResult && (
        <Portal>
          <SafeAreaView aria-hidden style={layout.untouchable}>
            <ResultBand />
          </SafeAreaView>
        </Portal>
      )}
      {dialog === 'refusals' && <RefusalsDialog onDismiss={closeDialog} />}
      {typeof dialog === 'object' && (
        <DeleteEntryDialog
          entry={dialog}
          remove={undo}
          onDeleted={closeDialog}
          onDismiss={closeDialog}
        />
      )}
      {waiting && <DateQuestion date={preferences.date} waiting={waiting.length} />}
    </Screen>
  );
};

export const LoadEntryScreen = ({navigation}: ScreenProps<'LoadEntry'>) => {
  const {screenLock} = useServices();
  const {open, close, checkDate} = useActions();
  const preferences = useLoadEntry(state => state.preferences);
  const hasLogs = useLoadEntry(state => state.hasLogs);
  const readError = useLoadEntry(state => state.readError);

  useFocusEffect(
    useCallback(() => {
      void open();
      const letSleep = screenLock.stayAwake();
      // A phone may lie on this screen overnight.
      const waking = AppState.addEventListener(
        'change',
        state => state === 'active' && checkDate(),
      );
      return () => {
        waking.remove();
        letSleep();
        close();
      };
    }, [open, close, checkDate, screenLock]),
  );

  if (!preferences) {
    return <ReadStatus error={readError} reload={open} />;
  }
  return hasLogs ? (
    <Recording preferences={preferences} />
  ) : (
    <NoList onImport={() => navigation.navigate('Import')} />
  );
};
