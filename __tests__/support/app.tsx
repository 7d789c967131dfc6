import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import App from '../../App';
import {resetResultsStore} from '../../components/entries/results-store';
import {today} from '../../models/day';
import {openDatabase} from './database';
import {fixture, toBytes} from './lists';
import {nativeInput, picker, storage} from './phone';

configure({asyncUtilTimeout: 20_000});

/** Lets the database answer and the screen follow. */
export const settle = () => act(() => new Promise(resolve => setTimeout(resolve, 0)));

/** Starts the real app on the stand-in phone. Starting it again is a restart. */
export const startApp = async () => {
  resetResultsStore();
  nativeInput.reset();
  const app = await render(<App />);
  await settle();
  return app;
};

const press = async element => {
  const field = () => screen.root.queryAll(({props}) => props.nativeID === 'log-number')[0];
  const before = field();
  await fireEvent.press(element);
  await settle();
  if (field() && !before) {
    nativeInput.layOut();
    await deliverEvents();
  }
};
export const tap = async name => press(await screen.findByRole('button', {name}));
export const tapId = async id => press(await screen.findByTestId(id));
export const choose = async name => press(await screen.findByRole('radio', {name}));
export const fill = async (label, text) => {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
};
export const see = text => screen.findByText(text);
export const inside = id => within(screen.getByTestId(id));

/** The system's back button or swipe. */
export const goBack = async () => {
  const screens = screen.root.queryAll(({type}) => type === 'RNSScreen');
  await act(() => screens.at(-1).props.onHeaderBackButtonClicked());
  await settle();
};

export const expectFigures = figures =>
  waitFor(() =>
    Object.entries(figures).forEach(([id, value]) =>
      expect(screen.getByTestId(id)).toHaveTextContent(String(value)),
    ),
  );
export const expectSession = (count, volume) =>
  expectFigures({'session-count': count, 'session-volume': volume});
export const expectHome = (logs, loaded, volume) =>
  expectFigures({
    'home-log-count': logs,
    'home-loaded-count': loaded,
    'home-loaded-volume': volume,
  });

export const chooseFile = async (name, content = fixture(name)) => {
  picker.file = {name, bytes: toBytes(content)};
  await tap('Choose file');
};

export const importFile = async (...file) => {
  await tap('Import');
  await chooseFile(...file);
  await tapId('import-run');
  await screen.findByTestId('import-summary');
};

export const pickParty = async (kind, name) => {
  await tapId(`pick-${kind}`);
  await fireEvent.changeText(screen.getByTestId('party-name'), name);
  await tapId('party-save');
};

/** Hands the native input's events to the app. Its writes then wait for `applyWrites`. */
export const deliverEvents = async () => {
  const {props} = screen.getByLabelText('Log number', {includeHiddenElements: true});
  const handlers = {
    change: props.onChange,
    submitEditing: props.onSubmitEditing,
    selectionChange: props.onSelectionChange,
    layout: props.onLayout,
  };
  await act(async () =>
    nativeInput.events.splice(0).forEach(([name, nativeEvent]) => {
      handlers[name]?.({nativeEvent});
    }),
  );
};

/** At a human's pace: the app answers each key before the next. `\n` is Enter. */
export const type = async keys => {
  for (const key of keys) {
    nativeInput.applyWrites();
    nativeInput.press(key);
    await deliverEvents();
  }
  await settle();
  nativeInput.applyWrites();
};

/** Puts a list, a remembered session and entries on the phone before the app starts. */
export const prepare = async (volumes, {loaded = [], date = today()} = {}) => {
  const database = await openDatabase(storage.sqlite);
  await database.importLogs(volumes);
  const session = await database.session({date});
  await database.prefs.save({...session, dateChosenAt: null, usesNumberPad: false});
  for (const logNumber of loaded) {
    await database.logs.addEntry(logNumber, session);
  }
  return database;
};

export const storedEntries = (columns = 'logNumber') =>
  storage.sqlite.db.selectValues(`SELECT ${columns} FROM LoadEntry ORDER BY position`);
