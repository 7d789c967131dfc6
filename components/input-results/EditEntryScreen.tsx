import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {LoadEntry, Session} from '../../models/entities';
import {normaliseLogNumber} from '../../models/log-number';
import {isSameSession} from '../../models/session';
import {layout} from '../../stylesheets';
import {formatMoment} from '../../translation/dates';
import {showLogVolume} from '../../translation/figures';
import {ConfirmDialog} from '../app/ConfirmDialog';
import type {ScreenProps} from '../app/routes';
import {useServices} from '../app/services-context';
import {useWrite} from '../app/use-write';
import {DeleteEntryDialog} from '../entries/DeleteEntryDialog';
import {setLastEdit, type LastEdit} from '../entries/results-store';
import {SessionFields} from '../entries/SessionFields';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {ErrorNotice} from '../ui/ErrorNotice';
import {Screen} from '../ui/Screen';
import {TextField} from '../ui/TextField';
import {MoveFollowing} from './MoveFollowing';

/** Import reads no more of a cell. */
const MAX_NOTE_LENGTH = 2000;

const styles = StyleSheet.create({note: {minHeight: 88}});

export const EditEntryScreen = ({navigation, route}: ScreenProps<'EditEntry'>) => {
  const {entry} = route.params;
  const {t} = useTranslation();
  const {logs} = useServices();
  const {run, isBusy, error, clearError} = useWrite();
  const [logNumber, setLogNumber] = useState<string>(entry.logNumber);
  const [note, setNote] = useState(entry.note ?? '');
  const [session, setSession] = useState<Session>(entry);
  const [lastToMove, setLastToMove] = useState<LoadEntry>();
  const [isDeleting, setDeleting] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction>();
  const [isDone, setDone] = useState(false);

  const isMoved = !isSameSession(session, entry);
  const isChanged = isMoved || logNumber !== entry.logNumber || note !== (entry.note ?? '');
  // A save that has begun cannot be discarded.
  usePreventRemove(isChanged && !isDone, ({data}) => isBusy || setLeaving(data.action));
  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);

  const finish = (kind: LastEdit['kind'], number: string) => {
    setLastEdit({kind, logNumber: normaliseLogNumber(number)});
    setDone(true);
  };
  const save = () =>
    run(async () => {
      await logs.editEntry(entry.id, {logNumber, session, note, movesUpTo: lastToMove?.position});
      finish('saved', logNumber);
    });

  const footer = (
    <>
      <ErrorNotice error={error} />
      <ActionButton label={t('common.save')} disabled={isBusy} onPress={save} />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={layout.block}>
          <View accessible>
            <AppText size="title">
              {[`${showLogVolume(entry.volume)} m³`, entry.species].filter(Boolean).join(' · ')}
            </AppText>
            <AppText tone="muted">
              {t(entry.importBatchId ? 'results.imported' : 'results.recorded', {
                at: formatMoment(entry.createdAt),
              })}
            </AppText>
          </View>
          <TextField
            label={t('common.logNumber')}
            autoCapitalize="characters"
            value={logNumber}
            onChangeText={text => {
              setLogNumber(text);
              clearError();
            }}
          />
          <TextField
            label={t('results.note')}
            autoCorrect
            multiline
            maxLength={MAX_NOTE_LENGTH}
            numberOfLines={3}
            contentStyle={styles.note}
            value={note}
            onChangeText={setNote}
          />
        </View>
        <SessionFields
          session={session}
          onChange={async change => setSession({...session, ...change})}
          isDraft>
          {isMoved && <MoveFollowing entry={entry} last={lastToMove} onChange={setLastToMove} />}
        </SessionFields>
        <View style={layout.block}>
          <ActionButton
            kind="danger"
            icon="delete-outline"
            label={t('results.deleteEntry')}
            disabled={isBusy}
            onPress={() => setDeleting(true)}
          />
        </View>
      </ScrollView>
      {isDeleting && !isDone && (
        <DeleteEntryDialog
          entry={entry}
          onDeleted={() => finish('deleted', entry.logNumber)}
          onDismiss={() => setDeleting(false)}
        />
      )}
      {leaving && (
        <ConfirmDialog
          title={t('results.discardTitle')}
          body={t('results.discardBody')}
          confirmLabel={t('results.discard')}
          onConfirm={async () => navigation.dispatch(leaving)}
          onDismiss={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
};
