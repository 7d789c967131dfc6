type Scores = (number | boolean)[];

const beats = (scores: Scores, others: Scores) => {
  const at = scores.findIndex((score, index) => Number(score) !== Number(others[index]));
  return at >= 0 && Number(scores[at]) > Number(others[at]);
};

/** The first of those that score highest. Each score counts only where the ones before it tie. */
export const bestOf = <Option>(options: Option[], score: (option: Option) => Scores) =>
  options.length < 2
    ? options[0]
    : options
        .map(option => ({option, scores: score(option)}))
        .reduce((best, next) => (beats(next.scores, best.scores) ? next : best)).option;

export const commonest = <Option>(options: Option[], keyOf: (option: Option) => unknown) => {
  const counts = new Map<unknown, number>();
  options.map(keyOf).forEach(key => counts.set(key, (counts.get(key) ?? 0) + 1));
  return bestOf(options, option => [counts.get(keyOf(option)) ?? 0]);
};
