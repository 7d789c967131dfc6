// Apostrophes before a formula count too, or `'=1` and the guarded `=1` would be the same cell.
const STARTS_FORMULA = /^'*[=+\-@\t\r]/;
const PLAIN_NUMBER = /^[+-]?\d+(\.\d+)?$/;
const AS_TEXT = /^="((?:[^"]|"")*)"$/;

/** From 12 digits on, a spreadsheet shows 1.23457E+11. */
const KEPT_NUMBER = /^(0|-?[1-9]\d{0,10})$/;

// What follows is how English and Indonesian spreadsheets spell the values that they convert.
const MONTH =
  'jan(uar[yi])?|[fp]eb(ruar[yi])?|mar(ch|et)?|apr(il)?|may|mei|jun[ei]?|jul[yi]?|aug(ust)?|' +
  'ag(u|t|s|ust|ustus)|sept?(ember)?|o[ck]t(ober)?|no[vp](ember)?|de[cs](ember)?';
const MARK = '[\\s.,:/%()$€£+-]|rp|idr';
const EXPONENT = '(?<=[\\d.,] ?)e(?= ?[+-]? ?\\d)';
const END_OF_TIME = ' [ap]|[ap]m|t\\d+:[\\d:.]+';
const NUMBER_DATE_OR_TIME = new RegExp(
  `^(?=.*\\d)(\\d|${MARK}|${EXPONENT}|${MONTH})+(${END_OF_TIME})?$`,
  'i',
);
const TRUTH_VALUE = /^(true|false|benar|salah)$/i;

const wouldChange = (text: string) =>
  (NUMBER_DATE_OR_TIME.test(text) && !KEPT_NUMBER.test(text)) || TRUTH_VALUE.test(text);

/** The CSV cell that a spreadsheet neither runs as a formula nor turns into a number or a date. */
export const guardFormula = (text: string) => {
  if (STARTS_FORMULA.test(text) && !PLAIN_NUMBER.test(text)) {
    return `'${text}`;
  }
  return wouldChange(text) ? `="${text}"` : text;
};

/** Programs write `="007"` to keep a spreadsheet from making a number of it. */
export const unwrapText = (cell: string) =>
  (cell[0] === '=' ? AS_TEXT.exec(cell.trim())?.[1]?.replaceAll('""', '"') : undefined) ?? cell;

/** Undoes `guardFormula`, so that an export imports back. */
export const unguardFormula = (cell: string) =>
  cell[0] === "'" && STARTS_FORMULA.test(cell) ? cell.slice(1) : unwrapText(cell);
