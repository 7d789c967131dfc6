import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {EntryFilter} from '../../models/entities';
import {keepEnding} from '../../translation/figures';
import {ReadStatus} from '../app/ReadStatus';
import {useRead} from '../app/use-read';
import {useResultsStore} from '../entries/results-store';
import {TotalsLine} from '../entries/TotalsLine';
import {Notice} from '../ui/Notice';

const styles = StyleSheet.create({outdated: {opacity: 0.3}});

/** Reads by itself, since summing years of entries takes longer than listing the newest. */
export const ResultsFooter = ({filter, isActive}: {filter: EntryFilter; isActive: boolean}) => {
  const {t} = useTranslation();
  const edit = useResultsStore(state => state.lastEdit);
  const {data, ...status} = useRead(
    useCallback(({logs}) => logs.totals(filter), [filter]),
    isActive,
  );
  return (
    <>
      {edit && (
        <Notice
          kind="success"
          text={t(`results.${edit.kind}`, {logNumber: keepEnding(edit.logNumber)})}
        />
      )}
      {data ? (
        <View aria-busy={status.isStale} style={status.isStale && styles.outdated}>
          <TotalsLine totals={data} countID="results-count" volumeID="results-volume" />
        </View>
      ) : (
        <ReadStatus {...status} />
      )}
    </>
  );
};
