import {StyleSheet, Text, View} from 'react-native';
import {ENDING_LENGTH, isLongNumber} from '../../models/log-number';
import type {Span} from '../../models/log-search';
import {layout, themedStyles} from '../../stylesheets';
import {AppText, type Tone} from '../ui/AppText';

type Props = {
  text: string;
  /** The part that a search has matched. */
  marked?: Span;
  /** Of a short number, and of a long one's ending. */
  size?: 'title' | 'bold' | 'body';
  tone?: Tone;
};

const useStyles = themedStyles(colors => ({
  mark: {backgroundColor: colors.brand, color: colors.onBrand},
}));
const pieces = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', flexShrink: 1},
});

/** People read a long number by its ending, so that is large and is never cut or broken. */
export const LogNumberText = ({text, marked, size = 'title', tone}: Props) => {
  const styles = useStyles();
  const piece = (from: number, to: number, pieceSize: Props['size'] | 'small') => {
    const within = (at = to) => Math.min(Math.max(at, from), to);
    const [start, end] = [within(marked?.from), within(marked?.to)];
    return (
      <AppText size={pieceSize} tone={tone} style={layout.shrink}>
        {text.slice(from, start)}
        {start < end && <Text style={styles.mark}>{text.slice(start, end)}</Text>}
        {text.slice(end, to)}
      </AppText>
    );
  };

  if (!isLongNumber(text)) {
    return piece(0, text.length, size);
  }
  const endingStart = text.length - ENDING_LENGTH;
  return (
    <View style={pieces.row}>
      {piece(0, endingStart, 'small')}
      {piece(endingStart, text.length, size)}
    </View>
  );
};
