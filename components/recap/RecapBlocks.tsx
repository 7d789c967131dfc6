import {useCallback, useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import type {Recap, RecapGroup} from '../../models/repositories';
import {GUTTER, layout, themedStyles} from '../../stylesheets';
import {showVolume} from '../../translation/figures';
import {ReadStatus} from '../app/ReadStatus';
import {useRead} from '../app/use-read';
import {LogNumberText} from '../entries/LogNumberText';
import {AppText} from '../ui/AppText';
import {CountPill} from '../ui/CountPill';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {ListRow} from '../ui/ListRow';
import {useBlocks, type BlockItem} from './use-blocks';

const useStyles = themedStyles(colors => ({
  heading: {backgroundColor: colors.panel},
  volume: {flexGrow: 1, textAlign: 'right'},
  numbers: {flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: GUTTER},
  number: {minWidth: '25%', maxWidth: '100%', paddingRight: 10, paddingVertical: 4},
}));

type UnreadProps = {
  recap: Recap;
  group: RecapGroup;
  onRead: (group: RecapGroup, block: {numbers: string[]}) => void;
};

const UnreadNumbers = ({recap, group, onRead}: UnreadProps) => {
  const {data: numbers, ...status} = useRead(
    useCallback(({logs}) => logs.recapNumbers(recap, group), [recap, group]),
  );
  useEffect(() => {
    if (numbers) {
      onRead(group, {numbers});
    }
  }, [numbers, group, onRead]);
  return <ReadStatus {...status} />;
};

type Props = {
  recap: Recap | undefined;
  header: ReactElement;
  footer?: ReactElement;
  onShare: (group: RecapGroup) => void;
};

export const RecapBlocks = ({recap, header, footer, onShare}: Props) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {items, change} = useBlocks(recap);

  const renderItem = ({item}: {item: BlockItem}) => {
    const {group} = item;
    switch (item.part) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <ListRow
              aria-expanded={item.isOpen}
              onPress={() => change(group, {isOpen: !item.isOpen})}
              title={
                <View testID="recap-group" style={layout.wrap}>
                  <AppText size="title" style={layout.shrink}>
                    {group.party.name}
                  </AppText>
                  <CountPill count={group.count} />
                  <AppText size="title" tone="accent" style={styles.volume}>
                    {showVolume(group.volume)} m³
                  </AppText>
                </View>
              }
              right={<Icon name={item.isOpen ? 'chevron-up' : 'chevron-down'} />}
              action={
                <IconButton
                  icon="export-variant"
                  label={t('recap.share', {name: group.party.name})}
                  onPress={() => onShare(group)}
                />
              }
            />
          </View>
        );
      case 'unread':
        return <UnreadNumbers recap={item.recap} group={group} onRead={change} />;
      case 'numbers':
        return (
          <View style={styles.numbers}>
            {item.numbers.slice(item.start, item.end).map(logNumber => (
              <View key={logNumber} style={styles.number}>
                <LogNumberText text={logNumber} size="body" />
              </View>
            ))}
          </View>
        );
    }
  };

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      initialNumToRender={12}
      windowSize={5}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
};
