import {createStore} from 'zustand';
import type {Repositories} from '../../models/app-services';
import type {Day, LoadEntry, Preferences, Session, SessionFigures} from '../../models/entities';
import {normaliseLogNumber, type LogNumber} from '../../models/log-number';
import {completeSession, isDateInDoubt, isSameSession} from '../../models/session';
import type {Picker} from '../entries/SessionFields';
import {faultOf, whileTrue, type Outcome, type Refusal} from './outcome';

export type Scan = {
  logNumber: LogNumber;
  isUnclear?: boolean;
  /** The refused text that it tries again, or for which it was suggested. */
  answers?: LogNumber;
};

/** A scan with the session that was on screen when it was submitted. */
type BoundScan = Scan & {session: Session; settle: (isRecorded: boolean) => void};

export type State = {
  /** Null while the screen is closed or opening. */
  preferences: Preferences | null;
  hasLogs: boolean;
  /** Of the session on screen, as last read from SQL. Nothing here ever adds one to a counter. */
  figures: SessionFigures | null;
  readError: unknown;
  /** While the date question is open, the scans that wait for its answer. */
  waiting: BoundScan[] | null;
  /** How many scans the database has yet to answer. */
  unsaved: number;
  picker: Picker;
  /** The last outcome, until the next number is typed. */
  result: Outcome | null;
  /** Newest first. They outlive the screen, for as long as they are true. */
  refusals: Refusal[];
};

export type Actions = {
  open(): Promise<void>;
  close(): void;
  /** If the change cannot be saved, this rejects and takes it back. */
  changePreferences(change: Partial<Preferences>): Promise<void>;
  /** Resolves to whether the log was recorded. */
  submit(scan: Scan): Promise<boolean>;
  /** Opens the date question if the date is in doubt. */
  checkDate(): void;
  /** Null leaves the question unanswered, which refuses the waiting scans. */
  answerDate(date: Day | null): Promise<void>;
  undo(entry: LoadEntry): Promise<void>;
  readFigures(): Promise<void>;
  setPicker(picker: Picker): void;
  /** For text that went into a picker's own field. */
  refuseIfLog(text: string): Promise<boolean>;
  dismissResult(): void;
  clearRefusals(): void;
};

const CLOSED = {
  preferences: null,
  figures: null,
  readError: undefined,
  waiting: null,
  result: null,
};

/**
 * All that Load Entry knows and does. The database answers in the order in which it is asked, so
 * scans are served in order and a later answer is never older than an earlier one.
 */
export const createLoadEntryStore = (repos: Repositories, onOutcome: (outcome: Outcome) => void) =>
  createStore<State & Actions>((set, get) => {
    let visit: AbortController | undefined;
    let saved: Preferences | null = null;
    let lastEntryAt: number | null = null;

    const shownSession = () => {
      const {preferences} = get();
      return preferences && completeSession(preferences);
    };
    const isShown = (session: Session) => {
      const shown = shownSession();
      return !!shown && isSameSession(shown, session);
    };
    /** An answer about a session that the clerk has left is not shown under the new one. */
    const showFor = (session: Session, shown: Partial<State>) => isShown(session) && set(shown);

    const showPreferences = (preferences: Preferences | null) => {
      const session = preferences && completeSession(preferences);
      if (session && isShown(session)) {
        set({preferences});
      } else {
        set({preferences, figures: null, readError: undefined, result: null});
        void get().readFigures();
      }
    };

    /** Holds the refusals of these logs against the entries that the logs have. */
    const checkRefusals = (logNumbers: LogNumber[], entries: LoadEntry[]) =>
      set(({refusals}) => ({
        refusals: refusals.flatMap(refusal =>
          logNumbers.includes(refusal.logNumber)
            ? whileTrue(
                refusal,
                entries.find(({logNumber}) => logNumber === refusal.logNumber),
              )
            : refusal,
        ),
      }));

    const refuse = (
      {logNumber, answers, settle}: Scan & Partial<BoundScan>,
      reason: Refusal['reason'],
    ) => {
      const refusal: Refusal = {status: 'refused', logNumber, reason};
      // A number that came back and was sent again, as by a scanner's second Enter, counts once.
      const earlier =
        answers === logNumber && get().refusals.find(other => other.logNumber === logNumber);
      set({
        result: refusal,
        refusals: [refusal, ...get().refusals.filter(other => other !== earlier)],
      });
      onOutcome(refusal);
      settle?.(false);
    };

    const record = (scan: BoundScan) => {
      set({unsaved: get().unsaved + 1});
      return repos.logs
        .addEntry(scan.logNumber, scan.session)
        .finally(() => set({unsaved: get().unsaved - 1}))
        .then(
          ({entry, figures}) => {
            const result: Outcome = {status: 'added', entry};
            lastEntryAt = Date.now();
            const isAnswered = (refusal: Refusal) =>
              refusal.logNumber === scan.answers && faultOf(refusal)?.code !== 'already-loaded';
            set({refusals: get().refusals.filter(refusal => !isAnswered(refusal))});
            checkRefusals([entry.logNumber], [entry]);
            showFor(scan.session, {figures, readError: undefined, result});
            onOutcome(result);
            scan.settle(true);
          },
          (error: unknown) => refuse(scan, {error}),
        );
    };

    const endDateQuestion = (date: Day | null) => {
      const {waiting} = get();
      set({waiting: null});
      waiting?.forEach(scan =>
        date ? record({...scan, session: {...scan.session, date}}) : refuse(scan, 'dateUnanswered'),
      );
    };

    return {
      ...CLOSED,
      hasLogs: false,
      unsaved: 0,
      picker: undefined,
      refusals: [],

      async open() {
        get().close();
        const {signal} = (visit = new AbortController());
        const {logs, prefs} = repos.until(signal);
        const refused = get().refusals.map(({logNumber}) => logNumber);
        try {
          const [preferences, hasLogs, entryTime, entries] = await Promise.all([
            prefs.load(),
            logs.hasLogs(),
            logs.lastEntryAt(),
            logs.entriesOf(refused),
          ]);
          if (!signal.aborted) {
            saved = preferences;
            lastEntryAt = entryTime;
            checkRefusals(refused, entries);
            set({hasLogs});
            showPreferences(preferences);
            get().checkDate();
          }
        } catch (readError) {
          if (!signal.aborted) {
            set({readError});
          }
        }
      },

      close() {
        visit?.abort();
        endDateQuestion(null);
        set(CLOSED);
      },

      async changePreferences(change) {
        const {preferences, picker} = get();
        if (!preferences) {
          return;
        }
        const changed = {...preferences, ...change};
        if (change.date || (preferences.unit && preferences.unit.id !== changed.unit?.id)) {
          changed.dateChosenAt = change.date ? Date.now() : null;
        }
        // A scan may follow at once. Before there is a field, the picker stays until it is saved.
        if (shownSession()) {
          set({picker: undefined});
          showPreferences(changed);
        }
        try {
          await repos.prefs.save(changed);
          saved = changed;
          if (get().preferences === preferences) {
            showPreferences(changed);
          }
        } catch (error) {
          set({picker});
          if (get().preferences === changed) {
            showPreferences(saved);
          }
          throw error;
        }
      },

      submit: submitted =>
        new Promise(settle => {
          const session = shownSession();
          // Under an open picker, nobody can tell whether the log is for the old truck or the new.
          if (!session || get().picker || submitted.isUnclear) {
            return refuse({...submitted, settle}, submitted.isUnclear ? 'unclear' : 'picking');
          }
          const scan = {...submitted, session, settle};
          get().checkDate();
          const {waiting} = get();
          return waiting ? set({waiting: [...waiting, scan], result: null}) : record(scan);
        }),

      checkDate() {
        const {preferences, hasLogs, waiting} = get();
        if (preferences && hasLogs && !waiting && isDateInDoubt(preferences, lastEntryAt)) {
          set({waiting: []});
        }
      },

      async answerDate(date) {
        if (date) {
          await get().changePreferences({date});
        }
        endDateQuestion(date);
      },

      async undo(entry) {
        await repos.logs.deleteEntry(entry.id);
        const result: Outcome = {status: 'undone', entry};
        showFor(entry, {result});
        onOutcome(result);
        // The entry has gone, whether or not the figures can be read.
        checkRefusals([entry.logNumber], []);
        await get().readFigures();
      },

      async readFigures() {
        const session = shownSession();
        if (session) {
          await repos.logs.sessionFigures(session).then(
            figures => showFor(session, {figures, readError: undefined}),
            (readError: unknown) => showFor(session, {figures: null, readError}),
          );
        }
      },

      setPicker: picker => set(picker ? {picker, result: null} : {picker}),

      async refuseIfLog(text) {
        const logNumber = normaliseLogNumber(text);
        const {matches} = await repos.logs
          .suggest(logNumber, 1)
          .catch(() => ({matches: [{logNumber}]}));
        const isLog = matches[0]?.logNumber === logNumber;
        if (isLog) {
          refuse({logNumber}, 'picking');
        }
        return isLog;
      },

      dismissResult: () => set({result: null}),
      clearRefusals: () => set({refusals: []}),
    };
  });
