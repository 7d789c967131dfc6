import {CancelledError} from './errors';

/** How the caller follows, and stops, a long piece of work. */
export type Task = {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
};

/** The stretch of a task's progress that one of its steps takes. */
export const partOf = ({signal, onProgress}: Task, from: number, to: number): Task => ({
  signal,
  onProgress: fraction => onProgress?.(from + (to - from) * fraction),
});

const SLICE_MS = 35;

/** Shares the only thread with the screen: `if (pacer.isDue()) await pacer.pause(fraction)`. */
export const createPacer = ({signal, onProgress}: Task) => {
  let sliceStart = Date.now();
  return {
    isDue: () => Date.now() - sliceStart >= SLICE_MS,
    pause: async (fraction: number) => {
      onProgress?.(fraction);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      if (signal?.aborted) {
        throw new CancelledError();
      }
      sliceStart = Date.now();
    },
  };
};

type Pacer = ReturnType<typeof createPacer>;

/** Long work that yields its progress, from 0 to 1, wherever it can wait. */
export type Steps<Result = void> = Generator<number, Result, undefined>;

export const runPaced = async <Result>(steps: Steps<Result>, pacer: Pacer) => {
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    if (pacer.isDue()) {
      await pacer.pause(step.value);
    }
  }
  return step.value;
};
