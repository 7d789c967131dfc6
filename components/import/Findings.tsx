import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {OwnTotal} from '../../models/log-list/checked-rows';
import type {ImportPlan} from '../../models/log-list/import-plan';
import type {EntryPlan} from '../../models/own-export/plan-export';
import {showVolume} from '../../translation/figures';
import {layout} from '../../stylesheets';
import {ActionButton} from '../ui/ActionButton';
import {Notice} from '../ui/Notice';

const styles = StyleSheet.create({
  // Large text sends the action to a line of its own.
  notice: {flexGrow: 1, flexShrink: 1, flexBasis: 'auto', maxWidth: '100%'},
  line: {justifyContent: 'flex-end', rowGap: 4},
});

/** A notice with what can be done about it. */
export const Finding = ({
  action,
  ...notice
}: ComponentProps<typeof Notice> & {action: ReactNode}) => (
  <View style={[layout.wrap, styles.line]}>
    <View style={styles.notice}>
      <Notice {...notice} />
    </View>
    {action}
  </View>
);

const OwnTotalNotice = ({volume, difference}: OwnTotal) => {
  const {t} = useTranslation();
  const figures = {total: showVolume(volume), difference: showVolume(Math.abs(difference))};
  return difference === 0 ? (
    <Notice kind="success" text={t('import.totalAgrees')} />
  ) : (
    <Notice
      kind="error"
      text={t(`import.${difference > 0 ? 'totalOver' : 'totalUnder'}`, figures)}
    />
  );
};

/** What speaks for or against this reading of the file. */
export const ListFindings = ({plan: {checked, warnings}}: {plan: ImportPlan}) => {
  const {t} = useTranslation();
  const counts = [
    ['warningCount', warnings.length],
    ['repeatCount', checked.repeats.length],
    ['leftOutCount', checked.leftOut.length],
    ['hiddenCount', checked.filteredOutCount],
  ] as const;
  const toNote = counts.flatMap(([key, count]) => (count > 0 ? t(`import.${key}`, {count}) : []));
  return (
    <>
      {checked.ownTotal && <OwnTotalNotice {...checked.ownTotal} />}
      <Notice kind="info" text={toNote.join(' · ')} />
    </>
  );
};

export const ClashNotice = ({entries}: {entries: EntryPlan | undefined}) => {
  const {t} = useTranslation();
  const count = entries?.clashes.length ?? 0;
  return (
    count > 0 && (
      <Notice
        kind="error"
        text={t('ownExport.clashes', {count})}
        hint={t('ownExport.clashesHint')}
      />
    )
  );
};

/** For the app's own export. Without `entries`, the clerk has chosen its logs alone. */
export const EntryFindings = ({
  entries,
  onToggle,
}: {
  entries: EntryPlan | undefined;
  onToggle: () => void;
}) => {
  const {t} = useTranslation();
  return (
    <>
      <Finding
        kind="info"
        text={
          entries ? t('ownExport.toBring', {count: entries.added.length}) : t('ownExport.leftOut')
        }
        hint={
          entries?.alreadyHere
            ? t('ownExport.alreadyHere', {count: entries.alreadyHere})
            : undefined
        }
        action={
          <ActionButton
            kind="plain"
            label={entries ? t('ownExport.logsOnly') : t('ownExport.bringBack')}
            onPress={onToggle}
          />
        }
      />
      <ClashNotice entries={entries} />
      {entries?.isSavedAgain && (
        <Notice kind="info" text={t('ownExport.savedAgain')} hint={t('ownExport.savedAgainHint')} />
      )}
    </>
  );
};
