import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Party} from '../../models/entities';
import {layout} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {AppDialog, inPortal} from '../ui/AppDialog';
import {useServices} from '../app/services-context';
import {TextField} from '../ui/TextField';
import {useWrite} from '../app/use-write';

type Props = {party: Party; onRenamed: () => void; onDismiss: () => void};

export const RenameDialog = inPortal(({party, onRenamed, onDismiss}: Props) => {
  const {t} = useTranslation();
  const {parties} = useServices();
  const {run, error} = useWrite();
  const [name, setName] = useState(party.name);
  const save = () => run(() => parties.rename(party.id, name).then(onRenamed));
  return (
    <AppDialog
      title={t('settings.rename', {name: party.name})}
      error={error}
      onDismiss={onDismiss}
      actions={<ActionButton testID="confirm" label={t('common.save')} onPress={save} />}>
      <View style={layout.block}>
        <TextField
          autoFocus
          label={t('partyPicker.name')}
          value={name}
          onChangeText={setName}
          onSubmitEditing={save}
        />
      </View>
    </AppDialog>
  );
});
