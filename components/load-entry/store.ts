import {createStore} from 'zustand';
import type {Repositories} from '../../models/app-services';
import type {Day, LoadEntry, Preferences, Session, SessionFigures} from '../../models/entities';
import {WriteError} from '../../models/errors';
import type {LogNumber} from '../../models/log-number';
import {completeSession, isDateInDoubt, isSameSession} from '../../models/session';
import type {Outcome, Refusal} from './outcome';

export type Scan = {logNumber: LogNumber; isUnclear?: boolean};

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
  /** The last outcome, until the next number is typed. */
  result: Outcome | null;
  /** Newest first. They outlive the screen, and only the clerk or the log's loading removes one. */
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

    const forgetRefusals = (isSettled: (refusal: Refusal) => boolean) =>
      set(({refusals}) => ({refusals: refusals.filter(refusal => !isSettled(refusal))}));

    const refuse = ({logNumber, settle}: Omit<BoundScan, 'session'>, reason: Refusal['reason']) => {
      const refusal: Refusal = {status: 'refused', logNumber, reason, at: Date.now()};
      set(({refusals}) => ({result: refusal, refusals: [refusal, ...refusals]}));
      onOutcome(refusal);
      settle(false);
    };

    const record = (scan: BoundScan) =>
      repos.logs.addEntry(scan.logNumber, scan.session).then(
        ({entry, figures}) => {
          const result: Outcome = {status: 'added', entry};
          lastEntryAt = Date.now();
          forgetRefusals(({logNumber}) => logNumber === entry.logNumber);
          showFor(scan.session, {figures, readError: undefined, result});
          onOutcome(result);
          scan.settle(true);
        },
        (error: unknown) => refuse(scan, {error}),
      );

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
      refusals: [],

      async open() {
        get().close();
        const {signal} = (visit = new AbortController());
        const {logs, prefs} = repos.until(signal);
        try {
          const [preferences, hasLogs, entryTime, loadedAt] = await Promise.all([
            prefs.load(),
            logs.hasLogs(),
            logs.lastEntryAt(),
            logs.loadedAt(get().refusals.map(({logNumber}) => logNumber)),
          ]);
          if (!signal.aborted) {
            saved = preferences;
            lastEntryAt = entryTime;
            // An edit or an import may have loaded a refused log meanwhile.
            forgetRefusals(({logNumber, at}) => (loadedAt.get(logNumber) ?? 0) > at);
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
        const {preferences} = get();
        if (!preferences) {
          return;
        }
        const changed = {...preferences, ...change, ...(change.date && {dateChosenAt: Date.now()})};
        // A scan may follow at once. Before there is a field, the picker stays until it is saved.
        if (shownSession()) {
          showPreferences(changed);
        }
        try {
          await repos.prefs.save(changed);
          saved = changed;
          if (get().preferences === preferences) {
            showPreferences(changed);
          }
        } catch (error) {
          if (get().preferences === changed) {
            showPreferences(saved);
          }
          throw error;
        }
      },

      submit: submitted =>
        new Promise(settle => {
          const session = shownSession();
          if (!session || submitted.isUnclear) {
            const reason = session ? 'unclear' : {error: new WriteError({code: 'failed'})};
            return refuse({...submitted, settle}, reason);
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

      dismissResult: () => set({result: null}),
      clearRefusals: () => set({refusals: []}),
    };
  });
