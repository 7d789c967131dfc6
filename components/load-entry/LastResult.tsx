import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../stylesheets';
import {AppText} from '../ui/AppText';
import {Notice} from '../ui/Notice';
import type {Attempt} from './attempts';
import {wordOutcome} from './word-outcome';

const KINDS = {added: 'success', refused: 'error', undone: 'info'} as const;

// Two lines high, so that a refusal does not move the field under the thumb.
const styles = StyleSheet.create({result: {minHeight: 44, justifyContent: 'center'}});

export const LastResult = memo(({attempt}: {attempt: Attempt | undefined}) => {
  const {t} = useTranslation();
  return (
    <View testID="last-result" style={[layout.gutters, styles.result]}>
      {attempt ? (
        // The key has the same words announced again for a second refusal.
        <Notice key={attempt.key} kind={KINDS[attempt.status]} text={wordOutcome(attempt)} />
      ) : (
        <AppText tone="muted">{t('loadEntry.ready')}</AppText>
      )}
    </View>
  );
});
