const STARTS_FORMULA = /^[=+\-@\t\r]/;
const PLAIN_NUMBER = /^[+-]?\d+(\.\d+)?$/;

/** Keeps a spreadsheet from running the clerk's text as a formula. */
export const guardFormula = (text: string) =>
  STARTS_FORMULA.test(text) && !PLAIN_NUMBER.test(text) ? `'${text}` : text;

/** Undoes `guardFormula`, so that an export imports back, and the `="007"` of other programs. */
export const unguardFormula = (text: string) => {
  if (text[0] === "'" && STARTS_FORMULA.test(text.slice(1))) {
    return text.slice(1);
  }
  return text[0] === '=' ? text.replace(/^="([^"]*)"$/, '$1') : text;
};
