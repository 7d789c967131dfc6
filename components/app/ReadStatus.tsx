import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {layout, useColors} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {ErrorNotice} from '../ui/ErrorNotice';

/** Stands in for data that is on its way or could not be read, which is never an empty list. */
export const ReadStatus = ({error, reload}: {error?: unknown; reload: () => void}) => {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View style={layout.block}>
      {error !== undefined ? (
        <>
          <ErrorNotice error={error} />
          <ActionButton kind="outlined" label={t('common.retry')} onPress={reload} />
        </>
      ) : (
        <ActivityIndicator aria-label={t('common.working')} color={colors.accent} />
      )}
    </View>
  );
};
