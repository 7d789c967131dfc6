import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ImportPlan} from '../../models/log-list/import-plan';
import type {LogRow} from '../../models/log-list/row-notes';
import {showVolume} from '../../translation/figures';
import {layout} from '../../stylesheets';
import {isLongNumber, LogNumberText} from '../entries/LogNumberText';
import {AppText} from '../ui/AppText';
import {Figures} from '../ui/Figures';

const PENDING = '…';

const styles = StyleSheet.create({
  numbers: {justifyContent: 'center', alignItems: 'baseline', columnGap: 14, rowGap: 0},
});

/** Enough to show that this column holds the tags, and not a running number. */
const FirstNumbers = ({logs}: {logs: LogRow[]}) => {
  const shown = logs.slice(0, isLongNumber(logs[0]?.logNumber ?? '') ? 2 : 3);
  return (
    <View testID="plan-first-logs" accessible style={[layout.wrap, styles.numbers]}>
      {shown.map(({row, logNumber}) => (
        <LogNumberText key={row} text={logNumber} size="bold" />
      ))}
      {logs.length > shown.length && <AppText tone="muted">…</AppText>}
    </View>
  );
};

type Props = {plan: ImportPlan | undefined; firstLogs: LogRow[] | undefined};

/** What the clerk compares with the office's own list. */
export const PlanFigures = ({plan, firstLogs}: Props) => {
  const {t} = useTranslation();
  return (
    <>
      <Figures
        size="heading"
        figures={[
          {testID: 'plan-added', label: t('import.toAdd'), value: plan?.added.length ?? PENDING},
          {
            testID: 'plan-volume',
            label: 'm³',
            value: plan ? showVolume(plan.addedVolume) : PENDING,
          },
          {
            testID: 'plan-skipped',
            label: t('import.toSkip'),
            value: plan?.skipped.length ?? PENDING,
          },
          {
            testID: 'plan-invalid',
            label: t('import.invalid'),
            value: plan?.invalid.length ?? PENDING,
            tone: plan?.invalid.length ? 'error' : 'accent',
          },
        ]}
      />
      {!!firstLogs?.length && <FirstNumbers logs={firstLogs} />}
    </>
  );
};
