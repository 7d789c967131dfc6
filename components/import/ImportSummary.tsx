import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ImportPlan} from '../../models/log-list/import-plan';
import {formatVolume} from '../../models/volume';
import {layout} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {Screen} from '../ui/Screen';
import {RowNotes} from './RowNotes';

type Props = {fileName: string; plan: ImportPlan; onDone: () => void};

export const ImportSummary = ({fileName, plan, onDone}: Props) => {
  const {t} = useTranslation();
  const {added, addedVolume, skipped, invalid} = plan;
  return (
    <Screen footer={<ActionButton label={t('import.backHome')} onPress={onDone} />}>
      <RowNotes testID="import-summary" plan={plan}>
        <View style={layout.block}>
          <View style={layout.row}>
            <Icon name="check-circle" tone="success" size={32} />
            <AppText role="alert" size="heading" tone="success" style={layout.shrink}>
              {t('import.added', {count: added.length})}
            </AppText>
          </View>
          <AppText>
            {t('import.addedVolume', {volume: formatVolume(addedVolume), file: fileName})}
          </AppText>
          <View>
            <AppText size="title">{t('import.skipped', {count: skipped.length})}</AppText>
            {skipped.length > 0 && <AppText tone="muted">{t('import.skippedHint')}</AppText>}
          </View>
          <AppText size="title" tone={invalid.length > 0 ? 'error' : 'text'}>
            {t('import.invalidCount', {count: invalid.length})}
          </AppText>
        </View>
      </RowNotes>
    </Screen>
  );
};
