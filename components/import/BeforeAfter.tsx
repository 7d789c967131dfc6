import {t} from 'i18next';
import {StyleSheet, View} from 'react-native';
import type {Totals} from '../../models/entities';
import type {StoredLog, Tally} from '../../models/repositories';
import {NO_TOTALS, sumTotals} from '../../models/totals';
import type {Volume} from '../../models/volume';
import {layout} from '../../stylesheets';
import {showLogVolume, showVolume} from '../../translation/figures';
import {LogRow} from '../entries/LogRow';
import {AppText} from '../ui/AppText';
import {ListRow} from '../ui/ListRow';

export type Change = {name: string; before: Totals; after: Totals};
export type LogNote = {
  logNumber: string;
  volume?: Volume;
  stored?: StoredLog;
  unit?: string;
  detail?: string;
};

/** The grand total and each unit whose total changes, or nothing if none does. */
export const unitChanges = (before: Tally['units'], after: Tally['units']): Change[] => {
  const [was, now] = [before, after].map(units => new Map(units.map(unit => [unit.name, unit])));
  const changed = [...new Set([...before, ...after].map(({name}) => name))]
    .map(name => ({name, before: was?.get(name) ?? NO_TOTALS, after: now?.get(name) ?? NO_TOTALS}))
    .filter(
      unit => unit.before.count !== unit.after.count || unit.before.volume !== unit.after.volume,
    );
  return changed.length > 0
    ? [
        {name: t('recap.grandTotal'), before: sumTotals(before), after: sumTotals(after)},
        ...changed,
      ]
    : [];
};

const styles = StyleSheet.create({figures: {justifyContent: 'space-between', rowGap: 0}});

const FromTo = ({from, to, unit}: Record<'from' | 'to' | 'unit', string | number>) => (
  <AppText aria-label={`${t('volumes.fromTo', {from, to})} ${unit}`} tone="muted">
    {from} → <AppText size="bold">{to}</AppText> {unit}
  </AppText>
);

/** The one view of any change to a loaded total. */
const BeforeAfter = ({name, before, after}: Change) => (
  <ListRow
    title={<AppText size="bold">{name}</AppText>}
    description={
      <View style={[layout.wrap, styles.figures]}>
        <FromTo
          from={before.count}
          to={after.count}
          unit={t('common.logsUnit', {count: after.count})}
        />
        <FromTo from={showVolume(before.volume)} to={showVolume(after.volume)} unit="m³" />
      </View>
    }
  />
);

const LogChange = ({logNumber, volume, stored, unit, detail}: LogNote) => {
  const change = stored && `${showLogVolume(stored.volume)} → ${showLogVolume(volume ?? 0)} m³`;
  return (
    <LogRow
      logNumber={logNumber}
      volume={change ? undefined : volume}
      detail={change ?? detail ?? (unit && t('common.loadedOn', {unit}))}
    />
  );
};

export const renderChange = (item: Change | LogNote) =>
  'before' in item ? <BeforeAfter {...item} /> : <LogChange {...item} />;

export const asList = (items: (Change | LogNote)[]) => ({items, renderItem: renderChange});
