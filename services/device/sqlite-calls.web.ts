import type {Answer, Call, Operations} from './sqlite-worker.web';

const waiting = new Map<number, (answer: Answer) => void>();
let worker: Worker | undefined;
let callCount = 0;

const startWorker = () => {
  const started = new Worker(new URL('./sqlite-worker.web.ts', import.meta.url), {type: 'module'});
  started.onmessage = ({data}: MessageEvent<Answer>) => waiting.get(data.id)?.(data);
  // It did not load, or it crashed. The next call starts another.
  started.onerror = ({message = 'The database worker did not start'}) => {
    started.terminate();
    worker = undefined;
    waiting.forEach((settle, id) => settle({id, failure: message}));
  };
  return started;
};

export const callWorker = <Name extends keyof Operations>(
  name: Name,
  ...args: Parameters<Operations[Name]>
) =>
  new Promise<Awaited<ReturnType<Operations[Name]>>>((resolve, reject) => {
    const id = ++callCount;
    waiting.set(id, ({result, failure}) => {
      waiting.delete(id);
      return failure === undefined ? resolve(result as never) : reject(new Error(failure));
    });
    (worker ??= startWorker()).postMessage({id, name, args} satisfies Call);
  });
