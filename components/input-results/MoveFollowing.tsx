import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LoadEntry} from '../../models/entities';
import {totalsOf} from '../../models/totals';
import {keepEnding, showVolume} from '../../translation/figures';
import {formatMoment} from '../../translation/dates';
import {ReadStatus} from '../app/ReadStatus';
import {useRead} from '../app/use-read';
import {LogRow} from '../entries/LogRow';
import {AppDialog, inPortal} from '../ui/AppDialog';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {ListRow} from '../ui/ListRow';
import {SelectRow} from '../ui/SelectRow';

const EntryPicker = inPortal(AppDialog<LoadEntry>);

type Props = {entry: LoadEntry; last: LoadEntry | undefined; onChange: (last?: LoadEntry) => void};

/** For a clerk who forgot to change trucks. `last` is the last entry to move, and unset for none. */
export const MoveFollowing = ({entry, last, onChange}: Props) => {
  const {t} = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const {data: following = [], ...status} = useRead(
    useCallback(({logs}) => logs.followingEntries(entry), [entry]),
  );
  if (following.length === 0) {
    return status.hasFailed && <ReadStatus {...status} />;
  }
  const moving = following.filter(({position}) => !last || position <= last.position);
  const {count, volume} = totalsOf(moving);
  const upTo = keepEnding(moving.at(-1)?.logNumber ?? '');
  const renderItem = (item: LoadEntry) => (
    <LogRow
      logNumber={item.logNumber}
      volume={item.volume}
      detail={formatMoment(item.createdAt)}
      onPress={() => {
        onChange(item);
        setPicking(false);
      }}
    />
  );

  return (
    <>
      <ListRow
        testID="move-following"
        role="checkbox"
        aria-checked={!!last}
        left={<Icon name={last ? 'checkbox-marked' : 'checkbox-blank-outline'} />}
        title={<AppText size="bold">{t('results.moveFollowing', {count})}</AppText>}
        description={
          <AppText tone="muted">
            {t('results.following', {volume: showVolume(volume), upTo})}
          </AppText>
        }
        onPress={() => onChange(last ? undefined : following.at(-1))}
      />
      {last && following.length > 1 && (
        <SelectRow label={t('results.lastToMove')} value={upTo} onPress={() => setPicking(true)} />
      )}
      {isPicking && (
        <EntryPicker
          title={t('results.lastToMove')}
          list={{items: following, renderItem}}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
};
