// SQLite's own words are the one thing that op-sqlite and the browser's worker both pass on.
const says = (error: unknown, words: string) => String(error).includes(words);

export const isUniqueViolation = (error: unknown, column: string) =>
  says(error, 'UNIQUE constraint failed') && says(error, column);

export const isForeignKeyViolation = (error: unknown) =>
  says(error, 'FOREIGN KEY constraint failed');

const DAMAGE = [
  'database disk image is malformed',
  'file is not a database',
  'malformed database schema',
  'unsupported file format',
  // The schema is not that of the file's version.
  'no such table',
  'no such column',
  'no such index',
  'has no column named',
  'duplicate column name',
  'table ImportBatch already exists',
  'foreign key mismatch',
  'malformed JSON',
];

export const isDamage = (error: unknown) => DAMAGE.some(words => says(error, words));

export const isOutsideTransaction = (error: unknown) => says(error, 'no transaction is active');
