const DIGITS = /\d+/g;

// A run of digits is led by its length, so that a longer number sorts after a shorter one.
const byLength = (run: string) => {
  const digits = run[0] === '0' ? run.replace(/^0+(?=\d)/, '') : run;
  return String.fromCharCode(48 + digits.length) + digits;
};

/** Sorts as people count, Truck 2 before Truck 10. It is stored, so a change needs a migration. */
export const naturalKey = (text: string) => text.replace(DIGITS, byLength);

/** Without regard to case, and with an accented letter beside its plain one. */
export const compareNaturally = (a: string, b: string) => {
  const keyOf = (text: string) => naturalKey(text.toLowerCase().normalize('NFD'));
  const [first, second] = [keyOf(a), keyOf(b)];
  return Number(first > second) - Number(first < second);
};
