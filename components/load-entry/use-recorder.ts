import {useCallback, useRef, useState} from 'react';
import type {Day} from '../../models/entities';
import {completeSession, isDateInDoubt} from '../../models/session';
import {WriteError} from '../../models/errors';
import {useServices} from '../app/services-context';
import {useSessionStore} from '../entries/store';
import type {Outcome, Refusal} from './attempts';
import type {Submission} from './use-number-field';

/** Records numbers in the order given: the database's queue keeps it, and so does one promise. */
export const useRecorder = (report: (outcome: Outcome) => void, rereadFigures: () => void) => {
  const {logs} = useServices();
  const [dateQuestion, setDateQuestion] = useState<{answer: (date: Day | null) => void}>();
  const pendingDate = useRef<Promise<Day | null>>(null);

  const record = useCallback(
    async ({logNumber, isUnclear}: Submission) => {
      const refuse = (refusal: Refusal) => {
        report({status: 'refused', logNumber, refusal});
        return false;
      };
      const {preferences} = useSessionStore.getState();
      const session = preferences && completeSession(preferences);
      if (!session || isUnclear) {
        return refuse({code: isUnclear ? 'unclear' : 'failed'});
      }

      if (isDateInDoubt(preferences, null)) {
        pendingDate.current ??= new Promise(resolve =>
          setDateQuestion({
            answer: date => {
              pendingDate.current = null;
              setDateQuestion(undefined);
              resolve(date);
            },
          }),
        );
      }
      // Numbers scanned while the question is open wait behind it.
      const date = await (pendingDate.current ?? session.date);
      if (!date) {
        return refuse({code: 'dateUnanswered'});
      }

      try {
        const {entry, figures} = await logs.addEntry(logNumber, {...session, date});
        if (useSessionStore.getState().preferences === preferences) {
          useSessionStore.setState({figures});
        } else {
          rereadFigures();
        }
        report({status: 'added', entry});
        return true;
      } catch (error) {
        return refuse(error instanceof WriteError ? error.fault : {code: 'failed'});
      }
    },
    [logs, report, rereadFigures],
  );

  return {record, dateQuestion};
};
