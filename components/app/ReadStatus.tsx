import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {layout, useColors} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {Notice} from '../ui/Notice';

/** Stands in for data that is on its way or could not be read, which is never an empty list. */
export const ReadStatus = ({
  hasFailed,
  reload,
}: {
  hasFailed?: boolean;
  error?: unknown;
  reload: () => void;
}) => {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <View style={layout.block}>
      {hasFailed ? (
        <>
          <Notice kind="error" text={t('failure.read')} />
          <ActionButton kind="outlined" label={t('common.retry')} onPress={reload} />
        </>
      ) : (
        <ActivityIndicator aria-label={t('common.working')} color={colors.accent} />
      )}
    </View>
  );
};
