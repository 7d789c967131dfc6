import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {LoadEntry} from '../../models/entities';
import {LogRow} from '../entries/LogRow';
import {IconButton} from '../ui/IconButton';
import {Subheading} from '../ui/Subheading';
import {useLoadEntry} from './use-load-entry';

type Props = {onUndo: (entry: LoadEntry) => void};

const EntryRow = memo(
  ({entry, onUndo}: Props & {entry: LoadEntry}) => {
    const {t} = useTranslation();
    const {logNumber, volume} = entry;
    const undo = (
      <IconButton
        icon="undo"
        label={t('loadEntry.undoLog', {logNumber})}
        onPress={() => onUndo(entry)}
      />
    );
    return <LogRow isCompact logNumber={logNumber} volume={volume} action={undo} />;
  },
  // Every Add reads the entries anew, but none can change while this screen is in front.
  (before, after) => before.entry.id === after.entry.id,
);

export const LatestEntries = ({onUndo}: Props) => {
  const {t} = useTranslation();
  const latest = useLoadEntry(state => state.figures?.latest) ?? [];
  return (
    <View testID="latest-entries">
      {latest.length > 0 && <Subheading title={t('loadEntry.latest')} />}
      {latest.map(entry => (
        <EntryRow key={entry.id} entry={entry} onUndo={onUndo} />
      ))}
    </View>
  );
};
