/** The first of those that score highest. */
export const maxBy = <Option>(options: Option[], score: (option: Option) => number) => {
  const scores = options.map(score);
  return options[scores.indexOf(scores.reduce((a, b) => Math.max(a, b), -Infinity))];
};

export const commonest = <Option>(options: Option[], keyOf: (option: Option) => unknown) => {
  const counts = new Map<unknown, number>();
  options.map(option => keyOf(option)).forEach(key => counts.set(key, (counts.get(key) ?? 0) + 1));
  return maxBy(options, option => counts.get(keyOf(option)) ?? 0);
};
