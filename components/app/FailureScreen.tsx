import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {layout} from '../../stylesheets';
import {wordError} from '../../translation/errors';
import {ActionButton} from '../ui/ActionButton';
import {EmptyHint} from '../ui/EmptyHint';
import {ErrorDetails} from '../ui/ErrorDetails';

const styles = StyleSheet.create({centred: {flexGrow: 1, justifyContent: 'center'}});

export const FailureScreen = ({error, onRetry}: {error: unknown; onRetry: () => void}) => {
  const {t} = useTranslation();
  const {title, hint = '', details} = wordError(error);
  return (
    <SafeAreaView role="main" style={layout.fill}>
      <ScrollView contentContainerStyle={styles.centred}>
        <EmptyHint title={title} hint={hint}>
          <ActionButton label={t('common.retry')} onPress={onRetry} />
          <ErrorDetails details={details} />
        </EmptyHint>
      </ScrollView>
    </SafeAreaView>
  );
};
