import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Sheet} from '../../models/log-list/sheet';
import {layout, themedStyles} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {Notice} from '../ui/Notice';

const useStyles = themedStyles(colors => ({
  panel: {backgroundColor: colors.panel, paddingVertical: 8},
  // A long name wraps beside the button, until large text leaves it no room.
  name: {flexGrow: 1, flexShrink: 1, flexBasis: 160},
}));

type Props = {name: string; sheet: Sheet; onChoose?: () => void};

/** Which file and sheet this is, and what of it is not read. */
export const FileFacts = ({name, sheet, onChoose}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={[layout.block, styles.panel]}>
      <View style={layout.wrap}>
        <View style={styles.name}>
          <AppText size="bold">{name}</AppText>
          {!!sheet.name && (
            <AppText size="small" tone="muted">
              {t('import.sheet', {name: sheet.name})}
            </AppText>
          )}
        </View>
        <ActionButton
          kind="outlined"
          label={t('import.chooseFile')}
          disabled={!onChoose}
          onPress={onChoose}
        />
      </View>
      {sheet.otherSheets > 0 && (
        <Notice kind="info" text={t('import.otherSheets', {count: sheet.otherSheets})} />
      )}
    </View>
  );
};
