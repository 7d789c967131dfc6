import {t} from 'i18next';
import {StyleSheet, View} from 'react-native';
import {hasOtherVolume, type PlanRow} from '../../models/import/plan';
import {cellText} from '../../models/log-list/cell-text';
import {rowText} from '../../models/log-list/row';
import {shorten} from '../../models/text';
import {layout} from '../../stylesheets';
import {showLogVolume} from '../../translation/figures';
import {describeWithUnit} from '../entries/describe-session';
import {LogNumberText} from '../entries/LogNumberText';
import {ActionButton} from '../ui/ActionButton';
import {AppText} from '../ui/AppText';
import {ListRow} from '../ui/ListRow';

export type OnOverride = (rows: PlanRow[], isWanted: boolean) => void;

export const isTaken = ({status}: PlanRow) => status === 'added' || status === 'skipped';

/** An entry whose log is loaded here is neither added nor changed, whatever the clerk says. */
export const canOverride = (row: PlanRow) => row.isValid && !row.here;

const styles = StyleSheet.create({title: {alignItems: 'baseline', rowGap: 0}});

const linesOf = (row: PlanRow) => {
  const {status, reason, repeats, session, here, source, table} = row;
  const volume = showLogVolume(row.volume ?? 0);
  const cell = reason?.startsWith('volume')
    ? cellText(source.cells[table.columns.volume])
    : rowText(row);
  return [
    reason &&
      `${status === 'invalid' && cell ? `“${shorten(cell)}”: ` : ''}${t(`rowNote.${reason}`)}`,
    reason && isTaken(row) && t('import.isTakenIn'),
    !reason && status === 'left-out' && t('import.isLeftOut'),
    ...row.warnings.map(
      warning =>
        (isTaken(row) || !reason || warning === 'may-hide-rows') && t(`rowNote.${warning}`),
    ),
    repeats &&
      t(repeats.volume === row.volume ? 'import.repeats' : 'import.repeatsOtherVolume', {
        row: repeats.source.number,
        volume,
        kept: showLogVolume(repeats.volume ?? 0),
      }),
    hasOtherVolume(row) && t('import.storedVolume', {kept: showLogVolume(row.stored.volume)}),
    here && t('ownExport.here', {session: describeWithUnit(here)}),
    session && t('ownExport.inFile', {session: describeWithUnit(session)}),
  ].filter(Boolean);
};

/** A row of the file with all that the app makes of it, and the clerk's last word. */
export const NoteRow = ({row, onOverride}: {row: PlanRow; onOverride?: OnOverride}) => {
  const name = t('import.rowNumber', {row: row.source.number});
  const label = t(
    `import.${isTaken(row) ? 'leaveOut' : row.reason || row.group ? 'takeIn' : 'putBack'}`,
  );
  return (
    <ListRow
      title={
        <View style={[layout.wrap, styles.title]}>
          <AppText size="bold" tone={row.status === 'invalid' ? 'error' : 'accent'}>
            {name}
          </AppText>
          {row.status === 'not-log' ? (
            <AppText style={layout.shrink}>{shorten(rowText(row))}</AppText>
          ) : (
            <>
              <LogNumberText text={shorten(row.logNumber)} size="bold" />
              {row.volume !== undefined && <AppText>{showLogVolume(row.volume)}</AppText>}
            </>
          )}
        </View>
      }
      detail={linesOf(row).join('\n')}
      action={
        onOverride &&
        canOverride(row) && (
          <ActionButton
            kind="plain"
            label={label}
            aria-label={`${label}: ${name}`}
            onPress={() => onOverride([row], !isTaken(row))}
          />
        )
      }
    />
  );
};
