import {useMemo, type ReactElement} from 'react';
import {FlatList, View} from 'react-native';
import type {RecapGroup} from '../../models/repositories';
import {formatVolume} from '../../models/volume';
import {GUTTER, layout, themedStyles} from '../../stylesheets';
import {AppText} from '../ui/AppText';
import {CountPill} from '../ui/CountPill';

const NUMBERS_PER_ITEM = 24;

/** A group's heading, or its log numbers from `start` on. */
type Item = {group: RecapGroup; start?: number};

const itemsOf = (group: RecapGroup): Item[] => [
  {group},
  ...Array.from({length: Math.ceil(group.count / NUMBERS_PER_ITEM)}, (_, index) => ({
    group,
    start: index * NUMBERS_PER_ITEM,
  })),
];

const useStyles = themedStyles(colors => ({
  heading: {
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    marginVertical: 8,
    backgroundColor: colors.panel,
  },
  volume: {flexGrow: 1, textAlign: 'right'},
  numbers: {flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: GUTTER},
  number: {minWidth: '25%', maxWidth: '100%', paddingRight: 10, paddingVertical: 2},
}));

type Props = {groups: RecapGroup[]; header: ReactElement; footer?: ReactElement};

/** Cut into short items, so that a group of 50,000 logs opens at once. */
export const RecapBlocks = ({groups, header, footer}: Props) => {
  const styles = useStyles();
  const items = useMemo(() => groups.flatMap(itemsOf), [groups]);

  const renderItem = ({item: {group, start}}: {item: Item}) =>
    start === undefined ? (
      <View accessible testID="recap-group" style={[layout.wrap, styles.heading]}>
        <AppText role="heading" size="title" style={layout.shrink}>
          {group.party.name}
        </AppText>
        <CountPill count={group.count} />
        <AppText size="title" tone="accent" style={styles.volume}>
          {formatVolume(group.volume)} m³
        </AppText>
      </View>
    ) : (
      <View style={styles.numbers}>
        {group.logNumbers.slice(start, start + NUMBERS_PER_ITEM).map(logNumber => (
          <AppText key={logNumber} style={styles.number}>
            {logNumber}
          </AppText>
        ))}
      </View>
    );

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      keyExtractor={({group, start}) => `${group.party.id} ${start}`}
      initialNumToRender={8}
      windowSize={5}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
};
