import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PartyUsage} from '../../models/repositories';
import {layout} from '../../stylesheets';
import {AppText} from '../ui/AppText';
import {CountPill} from '../ui/CountPill';
import {IconButton} from '../ui/IconButton';
import {ListRow} from '../ui/ListRow';

type Props = {party: PartyUsage; onRename: () => void; onRemove: () => void};

export const PartyRow = ({party: {name, entryCount}, onRename, onRemove}: Props) => {
  const {t} = useTranslation();
  return (
    <ListRow
      title={
        <View style={layout.wrap}>
          <AppText size="large" style={layout.shrink}>
            {name}
          </AppText>
          {entryCount > 0 && <CountPill count={entryCount} />}
        </View>
      }
      action={
        <View style={layout.row}>
          <IconButton
            icon="pencil-outline"
            label={t('settings.rename', {name})}
            onPress={onRename}
          />
          <IconButton
            icon="delete-outline"
            tone="error"
            label={t('settings.remove', {name})}
            onPress={onRemove}
          />
        </View>
      }
    />
  );
};
