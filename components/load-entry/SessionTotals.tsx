import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../stylesheets';
import {formatDay} from '../../translation/dates';
import {showVolume} from '../../translation/figures';
import {ReadStatus} from '../app/ReadStatus';
import {TotalsLine} from '../entries/TotalsLine';
import {AppText} from '../ui/AppText';
import {useActions, useLoadEntry} from './use-load-entry';

// Holds its place while the figures are read, so that the field does not jump.
const styles = StyleSheet.create({totals: {flex: 1, minHeight: 50, justifyContent: 'center'}});

export const SessionTotals = () => {
  const {t} = useTranslation();
  const figures = useLoadEntry(state => state.figures);
  const error = useLoadEntry(state => state.readError);
  const {readFigures} = useActions();
  return (
    <View accessible={!!figures} style={styles.totals}>
      {error !== undefined && <ReadStatus error={error} reload={readFigures} />}
      {figures && (
        <>
          <TotalsLine totals={figures.session} countID="session-count" volumeID="session-volume" />
          {figures.unitSince && figures.unit.count > figures.session.count && (
            <AppText size="small" tone="muted" style={layout.centredText}>
              {t('loadEntry.unitTotal', {
                date: formatDay(figures.unitSince),
                count: figures.unit.count,
                volume: showVolume(figures.unit.volume),
              })}
            </AppText>
          )}
        </>
      )}
    </View>
  );
};
