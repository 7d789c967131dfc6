import {AccessibilityInfo} from 'react-native';
import {useStore, type StoreApi} from 'zustand';
import type {Services} from '../../models/app-services';
import {useServices} from '../app/services-context';
import {buzz} from '../ui/buzz';
import {wordOutcome, type Outcome} from './outcome';
import {createLoadEntryStore, type Actions, type State} from './store';

const signalOutcome = (outcome: Outcome) => {
  if (outcome.status !== 'undone') {
    buzz(outcome.status);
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
