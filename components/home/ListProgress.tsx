import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Overview} from '../../models/entities';
import {layout} from '../../stylesheets';
import {showVolume} from '../../translation/figures';
import {ActionButton} from '../ui/ActionButton';
import {Figures} from '../ui/Figures';
import {Meter} from '../ui/Meter';

const styles = StyleSheet.create({progress: {paddingTop: 28, gap: 12}});

type Props = {overview: Overview; onOpenLeft: () => void};

export const ListProgress = ({overview: {logCount, loaded}, onOpenLeft}: Props) => {
  const {t} = useTranslation();
  return (
    <View style={[layout.block, styles.progress]}>
      <Figures
        figures={[
          {
            testID: 'home-log-count',
            label: t('common.logsUnit', {count: logCount}),
            value: logCount,
          },
          {testID: 'home-loaded-count', label: t('home.loaded'), value: loaded.count},
          {testID: 'home-loaded-volume', label: 'm³', value: showVolume(loaded.volume)},
        ]}
      />
      {logCount > 0 && (
        <View style={layout.row}>
          <View style={layout.fill}>
            <Meter label={t('home.progress')} fraction={loaded.count / logCount} />
          </View>
          <ActionButton
            testID="left-open"
            kind="outlined"
            label={t('home.left', {count: logCount - loaded.count})}
            onPress={onOpenLeft}
          />
        </View>
      )}
    </View>
  );
};
