import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {List} from 'react-native-paper';
import {GUTTER, layout, TARGET, themedStyles} from '../../stylesheets';
import {AppText} from './AppText';
import {useTapProps, type TapProps} from './Touchable';

type Props = TapProps & {
  title: ReactNode;
  /** Small print under the title. */
  detail?: string;
  description?: ReactNode;
  left?: ReactNode;
  right?: ReactNode;
  /** A control of its own, beside what the row's tap covers. */
  action?: ReactNode;
};

const useStyles = themedStyles(colors => ({
  row: {gap: 0, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline},
  item: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TARGET,
    paddingVertical: 6,
    paddingLeft: GUTTER,
    paddingRight: GUTTER,
  },
  beforeAction: {paddingRight: 8},
  parts: {alignItems: 'center', gap: 12, marginVertical: 0},
  content: {flex: 1, paddingLeft: 0},
  action: {paddingRight: 8},
}));

/** Paper's list item on a hairline, with text that wraps. */
export const ListRow = ({title, detail, description, left, right, action, ...props}: Props) => {
  const styles = useStyles();
  const itemStyle = [styles.item, !!action && styles.beforeAction, props.style];
  const tap = useTapProps({...props, style: itemStyle});
  const smallPrint = !!detail && (
    <AppText size="small" tone="muted">
      {detail}
    </AppText>
  );
  return (
    <View style={[layout.row, styles.row]}>
      <List.Item
        {...(props.onPress ? tap : {style: itemStyle, testID: props.testID, accessible: false})}
        title={() => title}
        description={() => smallPrint || description}
        left={() => left}
        right={() => right}
        containerStyle={styles.parts}
        contentStyle={styles.content}
      />
      {!!action && <View style={styles.action}>{action}</View>}
    </View>
  );
};
