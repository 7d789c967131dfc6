import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PartyUsage} from '../../models/repositories';
import {layout} from '../../stylesheets';
import {AppText} from '../ui/AppText';
import {ConfirmDialog} from '../app/ConfirmDialog';
import {CountPill} from '../ui/CountPill';
import {IconButton} from '../ui/IconButton';
import {Notice} from '../ui/Notice';
import {Row} from '../ui/Row';
import {useServices} from '../app/services-context';
import {RenameDialog} from './RenameDialog';

export const PartyRow = ({party, onChanged}: {party: PartyUsage; onChanged: () => void}) => {
  const {t} = useTranslation();
  const {parties} = useServices();
  const [action, setAction] = useState<'rename' | 'remove'>();
  const {name, entryCount} = party;
  const close = () => setAction(undefined);
  const finish = () => {
    close();
    onChanged();
  };

  return (
    <>
      <Row>
        <View style={[layout.wrap, layout.fill]}>
          <AppText size="large" style={layout.shrink}>
            {name}
          </AppText>
          {entryCount > 0 && <CountPill count={entryCount} />}
        </View>
        <IconButton
          icon="pencil-outline"
          label={t('settings.rename', {name})}
          onPress={() => setAction('rename')}
        />
        <IconButton
          icon="delete-outline"
          tone="error"
          label={t('settings.remove', {name})}
          onPress={() => setAction('remove')}
        />
      </Row>
      {action === 'rename' && <RenameDialog party={party} onRenamed={finish} onDismiss={close} />}
      {action === 'remove' && entryCount > 0 && (
        <View style={layout.block}>
          <Notice kind="error" text={t('writeError.party-in-use')} />
        </View>
      )}
      {action === 'remove' && entryCount === 0 && (
        <ConfirmDialog
          title={t('settings.removeTitle', {name})}
          body={t('settings.removeBody')}
          confirmLabel={t('common.delete')}
          onConfirm={() => parties.remove(party.id).then(finish)}
          onDismiss={close}
        />
      )}
    </>
  );
};
