import {act, fireEvent, renderHook, screen} from '@testing-library/react-native';
import {Keyboard, StyleSheet} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useWrite} from '../../components/app/use-write';
import {AppFrame} from '../../components/ui/AppFrame';
import {prepare, startApp, tap, tapId} from '../support/app';
import {storage} from '../support/phone';

afterEach(() => jest.restoreAllMocks());

test('a write that is asked for twice runs once', async () => {
  const {result} = await renderHook(useWrite);
  const write = jest.fn(async () => {});
  await act(() => Promise.all([result.current.run(write), result.current.run(write)]));
  expect(write).toHaveBeenCalledTimes(1);
});

test('the home bar’s inset goes while the keyboard covers it', async () => {
  const listen = jest.spyOn(Keyboard, 'addListener');
  const insets = {top: 47, bottom: 34, left: 0, right: 0};
  const {result} = await renderHook(useSafeAreaInsets, {
    wrapper: ({children}) => (
      <SafeAreaInsetsContext value={insets}>
        <AppFrame>{children}</AppFrame>
      </SafeAreaInsetsContext>
    ),
  });
  const emit = event =>
    act(() =>
      listen.mock.calls
        .filter(([name]) => name === event)
        .forEach(([, listener]) => listener({endCoordinates: {screenY: 500}})),
    );
  await emit('keyboardWillShow');
  expect(result.current).toEqual({...insets, bottom: 0});
  await emit('keyboardWillHide');
  expect(result.current).toEqual(insets);
});

test('a dialog is sized in points, to the room above the keyboard', async () => {
  await prepare({A1: 1});
  await startApp();
  await tap('Load Entry');
  await tap('Change');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await tapId('pick-date');
  expect(dismiss).toHaveBeenCalled();

  await fireEvent(screen.getByTestId('modal'), 'layout', {nativeEvent: {layout: {height: 300}}});
  expect(StyleSheet.flatten(screen.getByTestId('modal-surface').props.style).maxHeight).toBe(276);
});

test('a picker draws only the first of a thousand names, and finds any', async () => {
  await prepare({A1: 1});
  storage.sqlite.db.exec(`
    WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 1000)
    INSERT INTO Party (id, kind, name, nameKey) SELECT i, 'unit', 'Truck ' || i, 'truck ' || i FROM n`);
  await startApp();
  await tap('Load Entry');
  await tap('Change');
  await tapId('pick-unit');
  const shown = () => screen.getAllByText(/^Truck/).map(({children}) => children.join(''));
  expect(shown().slice(0, 3)).toEqual(['Truck 1', 'Truck 2', 'Truck 3']);
  expect(shown().length).toBeLessThan(30);
  await fireEvent.changeText(screen.getByTestId('party-name'), 'k 999');
  expect(shown()).toEqual(['Truck 999']);
});
