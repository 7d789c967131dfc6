import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Party} from '../../models/entities';
import {partyNameKey} from '../../models/party-name';
import type {PartyUsage} from '../../models/repositories';
import {layout} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {AppDialog, inPortal} from '../ui/AppDialog';
import {Confirmation} from '../app/ConfirmDialog';
import {useServices} from '../app/services-context';
import {TextField} from '../ui/TextField';
import {useWrite} from '../app/use-write';

type Props = {
  party: PartyUsage;
  /** The other parties of its kind. */
  others: Party[];
  onRenamed: () => void;
  onDismiss: () => void;
};

export const RenameDialog = inPortal(({party, others, onRenamed, onDismiss}: Props) => {
  const {t} = useTranslation();
  const {parties} = useServices();
  const {run, isBusy, error, clearError} = useWrite();
  const [name, setName] = useState(party.name);
  const [namesake, setNamesake] = useState<Party>();

  const save = () => {
    const found = others.find(other => partyNameKey(other.name) === partyNameKey(name));
    return found ? setNamesake(found) : run(() => parties.rename(party.id, name).then(onRenamed));
  };

  if (namesake) {
    const values = {name: party.name, into: namesake.name, count: party.entryCount};
    return (
      <Confirmation
        title={t('settings.joinTitle', values)}
        body={t('settings.joinBody', values)}
        confirmLabel={t('settings.join')}
        onConfirm={() => parties.join(party.id, namesake.id).then(onRenamed)}
        onDismiss={() => setNamesake(undefined)}
      />
    );
  }
  return (
    <AppDialog
      title={t('settings.rename', {name: party.name})}
      error={error}
      isBusy={isBusy}
      onDismiss={onDismiss}
      actions={<ActionButton testID="confirm" label={t('common.save')} onPress={save} />}>
      <View style={layout.block}>
        <TextField
          autoFocus
          label={t('partyPicker.name')}
          value={name}
          onChangeText={text => {
            setName(text);
            clearError();
          }}
          onSubmitEditing={save}
        />
      </View>
    </AppDialog>
  );
});
