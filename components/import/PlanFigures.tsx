import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {addedTotals, type VolumeSource} from '../../models/import/batches';
import {withStatus, type ImportPlan} from '../../models/import/plan';
import {isLog, type Row} from '../../models/log-list/row';
import {isLongNumber} from '../../models/log-number';
import {layout} from '../../stylesheets';
import {showVolume} from '../../translation/figures';
import {LogNumberText} from '../entries/LogNumberText';
import {AppText} from '../ui/AppText';
import {Figures} from '../ui/Figures';

const PENDING = '…';

const styles = StyleSheet.create({
  numbers: {justifyContent: 'center', alignItems: 'baseline', columnGap: 14, rowGap: 0},
});

/** Enough to show that this column holds the tags, and not a running number. */
const FirstNumbers = ({logs}: {logs: Row[]}) => {
  const shown = logs.slice(0, isLongNumber(logs[0]?.logNumber ?? '') ? 2 : 3);
  return (
    <View testID="plan-first-logs" accessible style={[layout.wrap, styles.numbers]}>
      {shown.map(({index, logNumber}) => (
        <LogNumberText key={index} text={logNumber} size="bold" />
      ))}
      {logs.length > shown.length && <AppText tone="muted">…</AppText>}
    </View>
  );
};

type Props = {plan: ImportPlan; volumes: VolumeSource | undefined; isStale: boolean};

/** What the clerk compares with the office's own list. */
export const PlanFigures = memo(({plan, volumes, isStale}: Props) => {
  const {t} = useTranslation();
  const added = addedTotals(withStatus(plan, 'added'), volumes);
  const invalid = withStatus(plan, 'invalid').length;
  const figures = [
    {
      testID: 'plan-added',
      label: t(plan.hasEntries ? 'ownExport.toAdd' : 'import.toAdd', {count: added.count}),
      value: added.count,
    },
    {testID: 'plan-volume', label: 'm³', value: showVolume(added.volume)},
    {testID: 'plan-skipped', label: t('import.toSkip'), value: withStatus(plan, 'skipped').length},
    {
      testID: 'plan-invalid',
      label: t('import.invalid'),
      value: invalid,
      tone: invalid ? 'error' : 'accent',
    },
  ] as const;
  return (
    <>
      <Figures
        size="heading"
        figures={figures.map(one => (isStale ? {...one, value: PENDING} : one))}
      />
      <FirstNumbers logs={plan.rows.filter(isLog)} />
    </>
  );
});
