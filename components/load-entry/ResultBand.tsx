import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isLongNumber} from '../../models/log-number';
import {GUTTER, layout, themedStyles} from '../../stylesheets';
import {keepEnding} from '../../translation/figures';
import {LogNumberText} from '../entries/LogNumberText';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {wordOutcome} from './outcome';
import {useLoadEntry} from './use-load-entry';

const ICONS = {added: 'check-circle', refused: 'alert-circle', undone: 'undo'} as const;

const useStyles = themedStyles(colors => ({
  // It keeps its height while empty, so that the field does not move under the thumb.
  band: {
    minHeight: 44,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
    backgroundColor: colors.page,
  },
  added: {backgroundColor: colors.success},
  refused: {backgroundColor: colors.error},
  undone: {backgroundColor: colors.accent},
  words: {rowGap: 0},
}));

export const ResultBand = ({testID}: {testID?: string}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const result = useLoadEntry(state => state.result);
  const count = useLoadEntry(state => state.unsaved);
  const saving = count > 0 && t('loadEntry.saving', {count});
  // Never green while a scan could still be lost.
  if (!result || (saving && result.status !== 'refused')) {
    return (
      <View testID={testID} style={[layout.row, styles.band]}>
        <AppText
          size={saving ? 'bold' : 'body'}
          tone={saving ? 'accent' : 'muted'}
          style={layout.shrink}>
          {saving || t('loadEntry.ready')}
        </AppText>
      </View>
    );
  }

  const {title, hint} = wordOutcome(result);
  const {logNumber} = result.status === 'refused' ? result : result.entry;
  return (
    <View
      accessible
      testID={testID}
      role="alert"
      style={[layout.row, styles.band, styles[result.status]]}>
      <Icon name={ICONS[result.status]} tone="page" />
      <View style={[layout.wrap, layout.fill, styles.words]}>
        <AppText size={isLongNumber(logNumber) ? 'bold' : 'band'} tone="page" style={layout.shrink}>
          {title}
        </AppText>
        {!title.includes(keepEnding(logNumber)) && (
          <LogNumberText text={logNumber} size="body" tone="page" />
        )}
        {!!(saving || hint) && <AppText tone="page">{saving || hint}</AppText>}
      </View>
    </View>
  );
};
