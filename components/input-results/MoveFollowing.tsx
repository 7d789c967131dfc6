import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {LoadEntry} from '../../models/entities';
import {totalsOf} from '../../models/totals';
import {formatMoment} from '../../translation/dates';
import {keepEnding, showVolume} from '../../translation/figures';
import {ReadStatus} from '../app/ReadStatus';
import {useRead} from '../app/use-read';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {ListRow} from '../ui/ListRow';
import {Select} from '../ui/Select';

type Props = {entry: LoadEntry; last: LoadEntry | undefined; onChange: (last?: LoadEntry) => void};

/** For a clerk who forgot to change trucks. `last` is the last entry to move, and unset for none. */
export const MoveFollowing = ({entry, last, onChange}: Props) => {
  const {t} = useTranslation();
  const {data: following = [], ...status} = useRead(
    useCallback(({logs}) => logs.followingEntries(entry), [entry]),
  );
  if (following.length === 0) {
    return status.hasFailed && <ReadStatus {...status} />;
  }
  const moving = following.filter(({position}) => !last || position <= last.position);
  const {count, volume} = totalsOf(moving);
  const upTo = keepEnding(moving.at(-1)?.logNumber ?? '');
  const optionOf = (item: LoadEntry) => ({
    label: keepEnding(item.logNumber),
    detail: formatMoment(item.createdAt),
    isChosen: item.id === last?.id,
    onPress: () => onChange(item),
  });

  return (
    <>
      <ListRow
        testID="move-following"
        role="checkbox"
        aria-checked={!!last}
        left={<Icon name={last ? 'checkbox-marked' : 'checkbox-blank-outline'} />}
        title={<AppText size="bold">{t('results.moveFollowing', {count})}</AppText>}
        detail={t('results.following', {volume: showVolume(volume), upTo})}
        onPress={() => onChange(last ? undefined : following.at(-1))}
      />
      {last && following.length > 1 && (
        <Select
          label={t('results.lastToMove')}
          value={upTo}
          options={() => following.map(optionOf)}
        />
      )}
    </>
  );
};
