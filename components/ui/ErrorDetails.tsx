import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {ActionButton} from './ActionButton';
import {AppText} from './AppText';

const styles = StyleSheet.create({toggle: {alignSelf: 'flex-start'}, text: {maxHeight: 160}});

/** An error's raw cause, folded away. The clerk can select it and copy it into a message. */
export const ErrorDetails = ({details}: {details: string | undefined}) => {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (!details) {
    return null;
  }
  return (
    <View>
      <ActionButton
        kind="plain"
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        label={t('failure.details')}
        aria-expanded={isOpen}
        style={styles.toggle}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <ScrollView nestedScrollEnabled tabIndex={0} style={styles.text}>
          <AppText selectable testID="error-details" size="small" tone="muted">
            {details}
          </AppText>
        </ScrollView>
      )}
    </View>
  );
};
