import {useCallback, useEffect, useState} from 'react';

/** Reads whenever `read` changes or `isActive` turns on. An older answer never replaces a newer. */
export const useRead = <Data>(read: () => Promise<Data>, isActive = true) => {
  const [result, setResult] = useState<{data?: Data; hasFailed?: boolean}>({});
  const [round, setRound] = useState(0);

  useEffect(() => {
    let isLatest = true;
    if (isActive) {
      read().then(
        data => isLatest && setResult({data}),
        () => isLatest && setResult({hasFailed: true}),
      );
    }
    return () => {
      isLatest = false;
    };
  }, [read, isActive, round]);

  const reload = useCallback(() => setRound(previous => previous + 1), []);
  return {...result, reload};
};
