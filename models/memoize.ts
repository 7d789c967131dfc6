const MAX_REMEMBERED = 5000;

/** Works out the value of each key once, for as long as the keys are few. */
export const memoize = <Key, Value>(workOut: (key: Key) => Value) => {
  const values = new Map<Key, Value>();
  return (key: Key) => {
    let value = values.get(key);
    if (value === undefined && !values.has(key)) {
      if (values.size === MAX_REMEMBERED) {
        values.clear();
      }
      values.set(key, (value = workOut(key)));
    }
    return value as Value;
  };
};
