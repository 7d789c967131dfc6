import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout, RADIUS, themedStyles} from '../../stylesheets';
import {LogRow} from '../entries/LogRow';
import {ActionButton} from '../ui/ActionButton';
import {AppDialog, inPortal} from '../ui/AppDialog';
import {AppText} from '../ui/AppText';
import {ErrorDetails} from '../ui/ErrorDetails';
import {Touchable} from '../ui/Touchable';
import {wordOutcome, type Refusal} from './outcome';
import {useActions, useLoadEntry} from './use-load-entry';

const useStyles = themedStyles(colors => ({
  count: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderWidth: 2,
    borderRadius: RADIUS,
    borderColor: colors.error,
  },
}));

export const RefusalCount = ({onPress}: {onPress: () => void}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const count = useLoadEntry(state => state.refusals.length);
  return (
    count > 0 && (
      <Touchable
        aria-label={`${count} ${t('loadEntry.refused')}`}
        style={styles.count}
        onPress={onPress}>
        <AppText testID="refusal-count" size="title" tone="error">
          {count}
        </AppText>
        <AppText size="smallBold" tone="error">
          {t('loadEntry.refused')}
        </AppText>
      </Touchable>
    )
  );
};

const renderItem = (refusal: Refusal) => {
  const {title, details} = wordOutcome(refusal);
  return (
    <>
      <LogRow logNumber={refusal.logNumber} detail={title} tone="error" />
      {!!details && (
        <View style={layout.gutters}>
          <ErrorDetails details={details} />
        </View>
      )}
    </>
  );
};

export const RefusalsDialog = inPortal(({onDismiss}: {onDismiss: () => void}) => {
  const {t} = useTranslation();
  const refusals = useLoadEntry(state => state.refusals);
  const {clearRefusals} = useActions();
  const clear = () => {
    clearRefusals();
    onDismiss();
  };
  return (
    <AppDialog
      title={t('loadEntry.refusedTitle')}
      list={{items: refusals, renderItem}}
      dismissLabel={t('common.close')}
      onDismiss={onDismiss}
      actions={
        <ActionButton
          testID="confirm"
          kind="outlined"
          label={t('loadEntry.clearRefused')}
          onPress={clear}
        />
      }
    />
  );
});
