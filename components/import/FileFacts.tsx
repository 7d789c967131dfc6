import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {columnLetter} from '../../models/log-list/cell-text';
import type {LogList} from '../../models/log-list/log-list';
import {secondBlockStart} from '../../models/log-list/mapping';
import {layout, themedStyles} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {Notice} from '../ui/Notice';

const useStyles = themedStyles(colors => ({
  panel: {backgroundColor: colors.panel, paddingVertical: 8},
  // A long name wraps beside the button, until large text leaves it no room.
  name: {flexGrow: 1, flexShrink: 1, flexBasis: 160},
}));

type Props = {name: string; list: LogList; onChoose?: () => void};

/** Which file and sheet this is, and what of it is not read. */
export const FileFacts = ({name, list, onChoose}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const secondBlock = useMemo(() => secondBlockStart(list), [list]);
  return (
    <View style={[layout.block, styles.panel]}>
      <View style={layout.wrap}>
        <View style={styles.name}>
          <AppText size="bold">{name}</AppText>
          {!!list.sheetName && (
            <AppText size="small" tone="muted">
              {t('import.sheet', {name: list.sheetName})}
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
      {list.otherSheets > 0 && (
        <Notice kind="info" text={t('import.otherSheets', {count: list.otherSheets})} />
      )}
      {secondBlock !== undefined && (
        <Notice kind="info" text={t('import.sideBySide', {column: columnLetter(secondBlock)})} />
      )}
    </View>
  );
};
