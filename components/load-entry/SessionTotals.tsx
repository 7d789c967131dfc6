import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatVolume} from '../../models/volume';
import {layout} from '../../stylesheets';
import {AppText} from '../ui/AppText';
import {useSessionStore} from '../entries/store';
import {TotalsLine} from '../entries/TotalsLine';

// Holds its place while the figures are read, so that the field does not jump.
const styles = StyleSheet.create({totals: {minHeight: 50, justifyContent: 'center'}});

export const SessionTotals = memo(() => {
  const {t} = useTranslation();
  const figures = useSessionStore(state => state.figures);
  return (
    <View accessible style={[layout.gutters, styles.totals]}>
      {figures && (
        <>
          <TotalsLine totals={figures.session} countID="session-count" volumeID="session-volume" />
          <AppText size="small" tone="muted" style={layout.centredText}>
            {t('loadEntry.unitTotal', {
              count: figures.unit.count,
              volume: formatVolume(figures.unit.volume),
            })}
          </AppText>
        </>
      )}
    </View>
  );
});
