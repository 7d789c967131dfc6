import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import type {OpenFault} from '../../models/errors';
import {layout} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {EmptyHint} from '../ui/EmptyHint';

const styles = StyleSheet.create({centred: {flexGrow: 1, justifyContent: 'center'}});

export const FailureScreen = ({
  fault,
  onRetry,
}: {
  fault: OpenFault | 'render';
  onRetry: () => void;
}) => {
  const {t} = useTranslation();
  return (
    <SafeAreaView role="main" style={layout.fill}>
      <ScrollView contentContainerStyle={styles.centred}>
        <EmptyHint title={t(`failure.${fault}`)} hint={t(`failure.${fault}-hint`)}>
          <ActionButton label={t('common.retry')} onPress={onRetry} />
        </EmptyHint>
      </ScrollView>
    </SafeAreaView>
  );
};
