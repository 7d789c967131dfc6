import {useMemo, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import type {LoadEntry} from '../../models/entities';
import {DeleteEntryDialog} from '../entries/DeleteEntryDialog';
import {NoList} from '../entries/NoList';
import {ReadStatus} from '../app/ReadStatus';
import type {ScreenProps} from '../app/routes';
import {Screen} from '../ui/Screen';
import {AttemptList} from './AttemptList';
import {LastResult} from './LastResult';
import {NumberEntry} from './NumberEntry';
import {SessionPanel} from './SessionPanel';
import {SessionTotals} from './SessionTotals';
import {StaleDateDialog} from './StaleDateDialog';
import {useAttempts} from './use-attempts';
import {useRecorder} from './use-recorder';
import {useSession} from './use-session';

// On a small phone, every point above the keyboard is needed for two suggestions.
const TALL_FROM = 720;
const styles = StyleSheet.create({spaced: {gap: 8}});

export const LoadEntryScreen = ({navigation}: ScreenProps<'LoadEntry'>) => {
  const {opening, preferences, session, figures, changeSession} = useSession();
  const {attempts, last, report, reportUndo} = useAttempts(session);
  const {record, dateQuestion} = useRecorder(report, figures.reload);
  const [undoing, setUndoing] = useState<LoadEntry>();
  const isTall = useWindowDimensions().height >= TALL_FROM;
  const focusKey = useMemo(
    () => ({session, undoing, dateQuestion}),
    [session, undoing, dateQuestion],
  );

  if (!opening.data || !preferences) {
    return <ReadStatus {...opening} />;
  }
  if (!opening.data.hasLogs) {
    return <NoList onImport={() => navigation.navigate('Import')} />;
  }
  return (
    <Screen>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={isTall && styles.spaced}>
        <SessionPanel preferences={preferences} onChange={changeSession} />
        {session && (
          <>
            {figures.hasFailed ? <ReadStatus {...figures} /> : <SessionTotals />}
            <LastResult attempt={last} />
            <NumberEntry onSubmit={record} focusKey={focusKey}>
              <AttemptList attempts={attempts} onUndo={setUndoing} />
            </NumberEntry>
          </>
        )}
      </ScrollView>
      {dateQuestion && (
        <StaleDateDialog
          date={preferences.date}
          onChoose={date => changeSession({date}).then(() => dateQuestion.answer(date))}
          onDismiss={() => dateQuestion.answer(null)}
        />
      )}
      {undoing && (
        <DeleteEntryDialog
          entry={undoing}
          onDismiss={() => setUndoing(undefined)}
          onDeleted={() => {
            reportUndo(undoing);
            figures.reload();
            setUndoing(undefined);
          }}
        />
      )}
    </Screen>
  );
};
