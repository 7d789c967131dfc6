// Reads a folder of public test files, which is not part of the project, and compares their cells
// with the folder's own `expected/` dumps and with stock SheetJS.
import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {readSheet} from '../services/parsing/read-sheet';
import {cellsByAddress, cellsBySheetJs, plainCells} from './support/plain-cells';

const LOCKED = ['calamine-pass_protected.xlsx', 'calamine-issue_385.xls'];

/** For the files that have no dump. */
const STATED: Record<string, Record<string, string>> = {
  'poi-SampleSS.strict.xlsx': {
    A1: 'Test spreadsheet',
    B2: '2nd row 2nd column',
    A4: 'This one is red',
  },
  'poi-SampleSS.xml.xls': {A1: 'Test spreadsheet', B2: '2nd row 2nd column', A4: 'This one is red'},
  'poi-TwoSheetsOneHidden.xls': {A1: 'Sheet2A1'},
  'poi-TwoSheetsOneHidden.xlsx': {A1: 'Sheet2A1'},
  'sheetjs-row_height.htm.xls': {A1: 'default', B1: '16 px', C2: '1 px', A3: '10px', B4: '100 px'},
};

/** SheetJS drops the runs after a plain start. The dumps have the whole text. */
const SHEETJS_MISREADS: Record<string, Record<string, string>> = {
  'readxl-inlineStr2.xlsx': {B1: 'BeforeHierarchy'},
  'readxl-richtext-coloured.xlsx': {A2: 'tvalrval1rval2'},
};

const folder = process.argv[2] ?? '';
const bytesOf = (...path: string[]) => new Uint8Array(readFileSync(join(folder, ...path)));
const jsonOf = (...path: string[]) => JSON.parse(readFileSync(join(folder, ...path), 'utf8'));
const hasDump = (name: string) => existsSync(join(folder, 'expected', `${name}.json`));

const checkWorkbook = async (name: string) => {
  if (LOCKED.includes(name)) {
    return assert.rejects(readSheet(bytesOf(name)), {
      fault: {code: 'unreadable', cause: 'password'},
    });
  }
  const sheet = await readSheet(bytesOf(name));
  const cells = plainCells(sheet);
  assert.deepEqual(cells, {...cellsBySheetJs(bytesOf(name)), ...SHEETJS_MISREADS[name]});
  if (!hasDump(name)) {
    assert.ok(STATED[name], 'Nothing states what this file holds');
    return assert.deepEqual({...cells, ...STATED[name]}, cells);
  }

  const dump: {sheet: string; rows: unknown[][]} = jsonOf('expected', `${name}.json`);
  assert.equal(sheet.name, dump.sheet);
  // The dump gives a date where the file stores a number, so only its being a date is compared.
  const rows = dump.rows.map((values, index) =>
    values.map((value, column) => {
      const cell = sheet.rows.find(({number}) => number === index + 1)?.cells[column];
      const isDate =
        typeof value === 'object' && value && typeof cell === 'object' && cell.format.isDate;
      return isDate ? cell.value : value;
    }),
  );
  assert.deepEqual(cells, cellsByAddress(rows.entries()));
};

const checkCsv = async (name: string) => {
  const {rows} = await readSheet(bytesOf('csv-spectrum', 'csvs', name));
  const [header = [], ...body] = rows.map(({cells}) => cells);
  const records = body.map(cells =>
    Object.fromEntries(header.map((key, column) => [key, cells[column]])),
  );
  assert.deepEqual(records, jsonOf('csv-spectrum', 'json', name.replace('.csv', '.json')));
};

const main = async () => {
  const names = [
    ...readdirSync(folder).filter(name => /\.xlsx?$/.test(name)),
    ...readdirSync(join(folder, 'csv-spectrum', 'csvs')),
  ];
  let failed = 0;
  for (const name of names) {
    await (name.endsWith('.csv') ? checkCsv : checkWorkbook)(name).catch((error: Error) => {
      failed++;
      console.error(`${name}: ${error.message.slice(0, 2000)}`, error.cause ?? '');
    });
  }
  console.log(`formats: ${names.length - failed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
};

void main();
