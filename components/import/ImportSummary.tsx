import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ImportPlan} from '../../models/log-list/import-plan';
import {showVolume} from '../../translation/figures';
import {layout} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {Notice} from '../ui/Notice';
import {Screen} from '../ui/Screen';
import {ClashNotice} from './Findings';
import {OtherVolumes} from './OtherVolumes';
import {RowNotes} from './RowNotes';

type Props = {fileName: string; plan: ImportPlan; onDone: () => void};

export const ImportSummary = ({fileName, plan: written, onDone}: Props) => {
  const {t} = useTranslation();
  const [plan, setPlan] = useState(written);
  const {added, addedVolume, skipped, invalid, entries} = plan;
  const repeats = plan.checked.repeats.length;
  const whySkipped = [
    skipped.length > repeats && t('import.knownCount', {count: skipped.length - repeats}),
    repeats > 0 && t('import.repeatCount', {count: repeats}),
  ].filter(Boolean);

  return (
    <Screen footer={<ActionButton label={t('import.backHome')} onPress={onDone} />}>
      <RowNotes testID="import-summary" plan={plan} opened={['clashes', 'invalid', 'repeats']}>
        <View style={layout.block}>
          <View style={layout.row}>
            <Icon name="check-circle" tone="success" size={32} />
            <AppText role="alert" size="heading" tone="success" style={layout.shrink}>
              {t('import.added', {count: added.length})}
            </AppText>
          </View>
          <AppText>
            {t('import.addedVolume', {volume: showVolume(addedVolume), file: fileName})}
          </AppText>
          <View>
            <AppText size="title">{t('import.skipped', {count: skipped.length})}</AppText>
            {skipped.length > 0 && <AppText tone="muted">{whySkipped.join(' · ')}</AppText>}
          </View>
          <AppText size="title" tone={invalid.length > 0 ? 'error' : 'text'}>
            {t('import.invalidCount', {count: invalid.length})}
          </AppText>
          {entries && (
            <Notice
              kind="success"
              text={t('ownExport.brought', {count: entries.added.length})}
              hint={
                entries.alreadyHere
                  ? t('ownExport.alreadyHere', {count: entries.alreadyHere})
                  : undefined
              }
            />
          )}
          <ClashNotice entries={entries} />
          <OtherVolumes
            logs={plan.otherVolumes}
            onUpdated={() => setPlan({...plan, otherVolumes: []})}
          />
        </View>
      </RowNotes>
    </Screen>
  );
};
