import {useRef, useState} from 'react';
import {toWriteFault, wordWriteFault} from '../../translation/errors';

const wordWriteError = (error: unknown) => wordWriteFault(toWriteFault(error));

/** Runs one write at a time, so that a double tap is one write, and words its failure. */
export const useWrite = (wordError = wordWriteError) => {
  const [state, setState] = useState<{isBusy?: boolean; error?: string}>({});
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
      setState({error: wordError(error)});
    } finally {
      isRunning.current = false;
    }
  };
  return {...state, run};
};
