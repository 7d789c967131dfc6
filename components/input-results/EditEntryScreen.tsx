import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {PARTY_KINDS, type SessionHeader} from '../../models/entities';
import {layout} from '../../stylesheets';
import {ActionButton} from '../common/ActionButton';
import {ConfirmDialog} from '../common/ConfirmDialog';
import {DeleteEntryDialog} from '../common/DeleteEntryDialog';
import {HeaderFields} from '../common/HeaderFields';
import {Notice} from '../common/Notice';
import type {ScreenProps} from '../common/routes';
import {Screen} from '../common/Screen';
import {useServices} from '../common/services-context';
import {TextField} from '../common/TextField';
import {useWrite} from '../common/use-write';

export const EditEntryScreen = ({navigation, route}: ScreenProps<'EditEntry'>) => {
  const {entry} = route.params;
  const {t} = useTranslation();
  const {logs} = useServices();
  const {run, error} = useWrite();
  const [logNumber, setLogNumber] = useState(entry.logNumber);
  const [note, setNote] = useState(entry.note ?? '');
  const [header, setHeader] = useState<SessionHeader>(entry);
  const [isDeleting, setDeleting] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction>();
  const [isDone, setDone] = useState(false);

  const isChanged =
    logNumber !== entry.logNumber ||
    note !== (entry.note ?? '') ||
    header.date !== entry.date ||
    PARTY_KINDS.some(kind => header[kind].id !== entry[kind].id);
  usePreventRemove(isChanged && !isDone, ({data}) => setLeaving(data.action));
  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);

  const finish = () => setDone(true);
  const save = () => run(() => logs.editEntry(entry.id, {logNumber, header, note}).then(finish));

  const footer = (
    <>
      <Notice kind="error" text={error} />
      <ActionButton label={t('common.save')} onPress={save} />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={layout.block}>
          <TextField
            label={t('common.logNumber')}
            autoCapitalize="characters"
            value={logNumber}
            onChangeText={setLogNumber}
          />
          <TextField label={t('results.note')} autoCorrect value={note} onChangeText={setNote} />
        </View>
        <HeaderFields
          header={header}
          onChange={async change => setHeader({...header, ...change})}
        />
        <View style={layout.block}>
          <ActionButton
            kind="danger"
            icon="delete-outline"
            label={t('results.deleteEntry')}
            onPress={() => setDeleting(true)}
          />
        </View>
      </ScrollView>
      {isDeleting && !isDone && (
        <DeleteEntryDialog entry={entry} onDeleted={finish} onDismiss={() => setDeleting(false)} />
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
