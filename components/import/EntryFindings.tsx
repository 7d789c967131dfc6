import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {unitsAfter, volumeConflicts} from '../../models/import/batches';
import type {ImportPlan} from '../../models/import/plan';
import {totalsOf} from '../../models/totals';
import {layout} from '../../stylesheets';
import {showVolume} from '../../translation/figures';
import {ActionButton} from '../ui/ActionButton';
import {Choices} from '../ui/Choices';
import {Notice} from '../ui/Notice';
import type {ChangeDraft, Draft} from './use-draft';

type Props = {plan: ImportPlan; draft: Draft; onChange: ChangeDraft};

/** What the clerk must know of another phone's export. */
export const EntryFindings = ({plan: {rows, hasEntries}}: Pick<Props, 'plan'>) => {
  const {t} = useTranslation();
  if (!hasEntries) {
    return null;
  }
  const count = rows.filter(row => row.group === 'clash').length;
  return (
    <>
      {count > 0 && (
        <Notice
          kind="error"
          text={t('ownExport.clashes', {count})}
          hint={t('ownExport.clashesHint')}
        />
      )}
      {rows.some(row => row.isSavedAgain) && (
        <Notice kind="info" text={t('ownExport.savedAgain')} hint={t('ownExport.savedAgainHint')} />
      )}
    </>
  );
};

export const VolumeChoice = ({plan, draft, onChange}: Props) => {
  const {t} = useTranslation();
  const count = useMemo(() => volumeConflicts(plan).length, [plan]);
  return (
    count > 0 && (
      <>
        <Notice
          kind="info"
          text={t('volumes.differ', {count})}
          hint={t('ownExport.whichVolumes')}
        />
        <Choices
          label={t('ownExport.whichVolumes')}
          options={['file', 'list']}
          labelOf={source =>
            t(`ownExport.${source}Volumes`, {
              total: showVolume(totalsOf(unitsAfter(plan, source)).volume),
            })
          }
          value={draft.volumes}
          onChange={volumes => onChange({volumes})}
        />
      </>
    )
  );
};

export const LogsOnlyToggle = ({draft: {isLogsOnly}, onChange}: Omit<Props, 'plan'>) => {
  const {t} = useTranslation();
  return (
    <View style={layout.block}>
      <ActionButton
        kind="outlined"
        label={t(isLogsOnly ? 'ownExport.withEntries' : 'ownExport.logsOnly')}
        onPress={() => onChange({isLogsOnly: !isLogsOnly})}
      />
    </View>
  );
};
