import {useRef, useState} from 'react';

/** Runs one write at a time, so that a double tap is one write, and keeps its error. */
export const useWrite = () => {
  const [state, setState] = useState<{isBusy?: boolean; error?: unknown}>({});
  const isRunning = useRef(false);

  const run = async (write: () => Promise<unknown>) => {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setState({isBusy: true});
    try {
      await write();
      setState({});
    } catch (error) {
      setState({error});
    } finally {
      isRunning.current = false;
    }
  };
  const clearError = () => setState(({isBusy}) => ({isBusy}));
  return {...state, run, clearError};
};
