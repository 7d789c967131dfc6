import {execFileSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {extname, join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {read, utils, type CellObject} from '@e965/xlsx';
import {PARTY_KINDS, type Session} from '../models/entities';
import {normaliseLogNumber} from '../models/log-number';
import {EXPORT_COLUMNS, readEntries} from '../models/recap-files';
import type {Recap} from '../models/repositories';
import {formatLogVolume, formatVolume, ONE_M3} from '../models/volume';
import {openRepositories} from '../services/database';
import {exportRecap} from './support/export-recap';
import {memoryConnection} from './support/memory-connection';

const USAGE = `Opens both exports in headless LibreOffice Calc, with English and with Indonesian settings,
and compares every cell with the recap. Needs soffice on PATH.`;

// Each is used as a log number and as a driver's name.
const TEXTS = [
  ...['0012', '012', '12', '0', '-5', '+5', '123456789012345678', '123456789012345679'],
  ...['12345678901', '1.10', '1.1', '1.250', '1,25', '12E3', '1E-5', '5%', '(12)', '$5', 'RP5'],
  ...['24RP', '5E8-', '0E 3'],
  ...['1/2', '1 1/2', '12-3', '5-', '2027-01-06', '2027-01-06T10:00:00', '12:30', '3 PM', '3AM'],
  ...['MAR-01', 'SEPT2', '1 MEI', 'AGU 5', 'DES-27', 'MON 4 JAN 2027', 'TRUE', 'BENAR', '#N/A'],
  ...['LG-001', '125/A', '12A', 'É-1', 'A;B', 'C,"3"', '12"', "'7", '<A&B>', '_x0041_'],
  ...['=1+1', '="007"', '@SUM(A1)', '+62 81', '-B 2', "'=A1"],
];
const SETTINGS = {'en-US': 1033, 'id-ID': 1057};

const recordEntries = async () => {
  const {logs, parties} = await openRepositories(memoryConnection);
  await logs.importLogs({
    fileName: 'list',
    mode: 'add',
    skipped: 0,
    invalid: 0,
    logs: TEXTS.map((text, index) => ({
      logNumber: normaliseLogNumber(text),
      volume: 10_050 + index * 1237,
      species: null,
      lengthCm: null,
      diameterCm: null,
    })),
  });
  for (const [index, text] of TEXTS.entries()) {
    const session = {date: '2027-01-06'} as Session;
    for (const kind of PARTY_KINDS) {
      session[kind] = await parties.findOrCreate(
        kind,
        kind === 'driver' ? text : `${kind} ${index < 45 ? 8 : 9}`,
      );
    }
    await logs.addEntry(text, session);
  }
  return logs;
};

type Rows = (CellObject | undefined)[][];

/** Each sheet's cells as Calc holds them, by having it save the file as a workbook of its own. */
const openInCalc = (file: string, folder: string, locale: keyof typeof SETTINGS) => {
  const profile = join(folder, locale);
  mkdirSync(join(profile, 'user'), {recursive: true});
  writeFileSync(
    join(profile, 'user', 'registrymodifications.xcu'),
    `<oor:items xmlns:oor="http://openoffice.org/2001/registry">
      <item oor:path="/org.openoffice.Setup/L10N">
        <prop oor:name="ooSetupSystemLocale" oor:op="fuse"><value>${locale}</value></prop>
      </item>
    </oor:items>`,
  );
  // Commas, quotes, UTF-8, and "detect special numbers", with which Calc converts as Excel does.
  const csvOptions = `--infilter=CSV:44,34,76,1,,${SETTINGS[locale]},false,true`;
  execFileSync(
    'soffice',
    [
      `-env:UserInstallation=${pathToFileURL(profile)}`,
      '--headless',
      ...(file.endsWith('.csv') ? [csvOptions] : []),
      ...['--convert-to', 'xlsx', '--outdir', profile, join(folder, file)],
    ],
    {stdio: 'pipe'},
  );
  const saved = join(profile, 'recap.xlsx');
  const sheets = Object.values(read(readFileSync(saved), {dense: true}).Sheets);
  rmSync(saved);
  return sheets.map(sheet => (sheet['!data'] ?? []) as Rows);
};

/** The printed sheet has each group's figures, the grand total, and each group's again, as numbers. */
const checkTotals = (rows: Rows, {groups, total}: Recap) => {
  const found = rows
    .filter(cells => cells[0]?.t === 's' && cells[5]?.t === 'n')
    .map(cells => `${cells[4]?.v} ${cells[5]?.v}`)
    .join(', ');
  const expected = [...groups, total, ...groups]
    .map(({count, volume}) => `${count} ${Number(formatVolume(volume))}`)
    .join(', ');
  return found === expected ? [] : [`The printed totals are ${found}, not ${expected}`];
};

const main = async (folder: string) => {
  const logs = await recordEntries();
  const recap = await logs.recap('unit', {});
  const entries = (await readEntries(logs, recap)).flat();

  for (const format of ['csv', 'workbook'] as const) {
    const isCsv = format === 'csv';
    // In a CSV, a text that starts like a formula keeps its guarding apostrophe in view.
    const shown = (text: string) =>
      isCsv && /^'?[=@]|^[+-](?!\d+$)/.test(text) ? `'${text}` : text;

    for (const locale of ['en-US', 'id-ID'] as const) {
      const {name: ownName, pieces} = await exportRecap(logs, recap, format, locale.slice(0, 2));
      const name = `recap${extname(ownName)}`;
      await writeFile(join(folder, name), pieces);
      const [rows = [], printed = []] = openInCalc(name, folder, locale);
      const expected = [
        [...EXPORT_COLUMNS],
        ...entries.map(entry => [
          shown(entry.logNumber),
          formatLogVolume(entry.volume),
          entry.date,
          ...PARTY_KINDS.map(kind => shown(entry[kind])),
        ]),
      ];
      const volumes = rows.flatMap(([, cell]) => (cell?.t === 'n' ? [Number(cell.v)] : []));
      const sum = formatVolume(volumes.reduce((total, m3) => total + Math.round(m3 * ONE_M3), 0));
      // The CSV's decimal point makes no number in Indonesian, which is what the workbook is for.
      const mustSum = !isCsv || locale === 'en-US';

      const faults = expected.flatMap((texts, r) =>
        texts.flatMap((text, c) => {
          const cell = rows[r]?.[c];
          const isSame = c === 1 && cell?.t === 'n' ? cell.v === Number(text) : cell?.w === text;
          return isSame ? [] : [`${utils.encode_cell({r, c})} shows ${cell?.w}, not ${text}`];
        }),
      );
      if (rows.length !== recap.total.count + 1) {
        faults.push(`${rows.length - 1} rows, not ${recap.total.count}`);
      }
      if (mustSum && sum !== formatVolume(recap.total.volume)) {
        faults.push(`The volumes sum to ${sum}, not ${formatVolume(recap.total.volume)}`);
      }
      faults.push(...(isCsv ? [] : checkTotals(printed, recap)));
      console.log(
        `${name}, ${locale}: ${rows.length - 1} rows, ${volumes.length} volumes are numbers ` +
          `(${sum} m³), ${faults.length} faults`,
      );
      faults.forEach(fault => console.log(`  ${fault}`));
      process.exitCode ||= Number(faults.length > 0);
    }
  }
};

if (process.argv.length > 2) {
  console.log(USAGE);
} else {
  const folder = mkdtempSync(join(tmpdir(), 'spreadsheet-'));
  void main(folder).finally(() => rmSync(folder, {recursive: true}));
}
