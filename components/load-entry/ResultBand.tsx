import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GUTTER, layout, themedStyles} from '../../stylesheets';
import {isLongNumber, LogNumberText} from '../entries/LogNumberText';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {wordOutcome} from './outcome';
import {useLoadEntry} from './use-load-entry';

const ICONS = {added: 'check-circle', refused: 'alert-circle', undone: 'undo'} as const;

const useStyles = themedStyles(colors => ({
  // It keeps its height while empty, so that the field does not move under the thumb.
  band: {minHeight: 44, paddingHorizontal: GUTTER, paddingVertical: 0},
  added: {backgroundColor: colors.success},
  refused: {backgroundColor: colors.error},
  undone: {backgroundColor: colors.accent},
  words: {rowGap: 0},
}));

export const ResultBand = () => {
  const {t} = useTranslation();
  const styles = useStyles();
  const result = useLoadEntry(state => state.result);
  if (!result) {
    return (
      <View testID="last-result" style={[layout.row, styles.band]}>
        <AppText tone="muted" style={layout.shrink}>
          {t('loadEntry.ready')}
        </AppText>
      </View>
    );
  }

  const {title} = wordOutcome(result);
  const {logNumber} = result.status === 'refused' ? result : result.entry;
  return (
    <View
      accessible
      testID="last-result"
      role="alert"
      style={[layout.row, styles.band, styles[result.status]]}>
      <Icon name={ICONS[result.status]} tone="page" />
      <View style={[layout.wrap, layout.fill, styles.words]}>
        <AppText size={isLongNumber(logNumber) ? 'bold' : 'band'} tone="page" style={layout.shrink}>
          {title}
        </AppText>
        {!title.includes(logNumber) && <LogNumberText text={logNumber} size="body" tone="page" />}
      </View>
    </View>
  );
};
