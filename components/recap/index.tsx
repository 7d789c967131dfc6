import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isReversed} from '../../models/day';
import {PARTY_KINDS, type DateRange, type PartyKind} from '../../models/entities';
import {shownVolumesAddUp} from '../../models/recap-files';
import {layout} from '../../stylesheets';
import {formatDay} from '../../translation/dates';
import {ReadStatus} from '../app/ReadStatus';
import {useRead} from '../app/use-read';
import {DayFilter} from '../entries/DayFilter';
import {wordRange} from '../entries/recap-parcel';
import {AppText} from '../ui/AppText';
import {Choices} from '../ui/Choices';
import {EmptyHint} from '../ui/EmptyHint';
import {Notice} from '../ui/Notice';
import {Screen} from '../ui/Screen';
import {RecapBlocks} from './RecapBlocks';
import {RecapFooter, type Sharing} from './RecapFooter';

export const RecapScreen = () => {
  const {t} = useTranslation();
  const [groupBy, setGroupBy] = useState<PartyKind>('unit');
  const [range, setRange] = useState<DateRange>({});
  const [sharing, setSharing] = useState<Sharing>();
  const isRefused = isReversed(range);
  const {data, ...status} = useRead(
    useCallback(({logs}) => logs.recap(groupBy, range), [groupBy, range]),
    !isRefused,
  );
  // Never figures, or an export, for other choices than the ones that show.
  const recap = status.isStale ? undefined : data;

  const choices = (
    <View style={layout.block}>
      <AppText size="bold" tone="muted">
        {t(`recap.title.${groupBy}`)} · {wordRange(range, formatDay)}
      </AppText>
      <Choices
        label={t('recap.groupBy')}
        options={PARTY_KINDS}
        labelOf={kind => t(`party.${kind}`)}
        value={groupBy}
        onChange={setGroupBy}
      />
      <View style={layout.wrap}>
        <DayFilter
          label={t('recap.from')}
          day={range.from}
          onChange={from => setRange({...range, from})}
        />
        <DayFilter
          label={t('recap.to')}
          day={range.to}
          opensOn={range.from}
          onChange={to => setRange({...range, to})}
        />
      </View>
      {isRefused && <Notice kind="error" text={t('recap.reversed')} />}
    </View>
  );
  const belowBlocks = () => {
    if (!recap) {
      return isRefused ? undefined : <ReadStatus {...status} />;
    }
    if (recap.groups.length === 0) {
      return <EmptyHint title={t('common.noEntries')} hint={t('common.noEntriesHint')} />;
    }
    return shownVolumesAddUp(recap) ? undefined : (
      <AppText tone="muted" style={layout.block}>
        {t('recap.roundingNote')}
      </AppText>
    );
  };

  return (
    <Screen footer={<RecapFooter {...{recap, sharing}} onShare={setSharing} />}>
      <RecapBlocks recap={recap} header={choices} footer={belowBlocks()} onShare={setSharing} />
    </Screen>
  );
};
