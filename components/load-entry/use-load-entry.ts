import {AccessibilityInfo, Platform, Vibration} from 'react-native';
import {useStore, type StoreApi} from 'zustand';
import type {Services} from '../../models/app-services';
import {useServices} from '../app/services-context';
import {wordOutcome, type Outcome} from './outcome';
import {createLoadEntryStore, type Actions, type State} from './store';

// One buzz or three, since iOS has only one length. There, each number is a wait before a buzz.
const ONE_BUZZ = 40;
const THREE_BUZZES = Platform.OS === 'ios' ? [0, 600, 600] : [0, 150, 300, 150, 300, 150];

const signalOutcome = (outcome: Outcome) => {
  if (outcome.status !== 'undone') {
    Vibration.vibrate(outcome.status === 'added' ? ONE_BUZZ : THREE_BUZZES);
  }
  AccessibilityInfo.announceForAccessibility(wordOutcome(outcome).title);
};

// The store outlives the screen, but not the data: clearing that opens new services.
const stores = new WeakMap<Services, StoreApi<State & Actions>>();

const useLoadEntryStore = () => {
  const services = useServices();
  const store = stores.get(services) ?? createLoadEntryStore(services, signalOutcome);
  stores.set(services, store);
  return store;
};

export const useLoadEntry = <Slice>(select: (state: State) => Slice) =>
  useStore(useLoadEntryStore(), select);

export const useActions = (): Actions => useLoadEntryStore().getInitialState();
