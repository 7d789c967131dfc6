import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {isLongNumber} from '../../models/log-number';
import type {Span} from '../../models/log-search';
import type {Volume} from '../../models/volume';
import {layout} from '../../stylesheets';
import {showLogVolume} from '../../translation/figures';
import {AppText, type Tone} from '../ui/AppText';
import {ListRow} from '../ui/ListRow';
import {LogNumberText} from './LogNumberText';

type Props = {
  logNumber: string;
  marked?: Span;
  volume?: Volume;
  detail?: string | null;
  /** Of the detail. */
  tone?: Tone;
  /** For the few lines above a keyboard. */
  isCompact?: boolean;
  onPress?: () => void;
  action?: ReactNode;
};

const styles = StyleSheet.create({
  compact: {paddingVertical: 1},
  line: {justifyContent: 'space-between'},
  details: {alignItems: 'flex-start'},
});

/** A log in any list. The volume keeps to the right: of a long number's detail, if it has one. */
export const LogRow = ({
  logNumber,
  marked,
  volume,
  detail,
  tone = 'muted',
  isCompact,
  ...row
}: Props) => {
  const shownVolume = volume === undefined ? undefined : showLogVolume(volume);
  const figure = !!shownVolume && <AppText>{shownVolume}</AppText>;
  const isBesideDetail = !!detail && isLongNumber(logNumber);
  return (
    <ListRow
      {...row}
      aria-label={[logNumber, shownVolume, detail].filter(Boolean).join(', ')}
      style={isCompact && styles.compact}
      title={
        <View style={[layout.row, styles.line]}>
          <LogNumberText text={logNumber} marked={marked} />
          {!isBesideDetail && figure}
        </View>
      }
      description={
        !!detail && (
          <View style={[layout.row, styles.details]}>
            <AppText size="small" tone={tone} style={layout.fill}>
              {detail}
            </AppText>
            {isBesideDetail && figure}
          </View>
        )
      }
    />
  );
};
