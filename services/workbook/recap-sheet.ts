import type {CellObject, Row} from 'write-excel-file/universal-single-thread';
import {PARTY_KINDS, type Totals} from '../../models/entities';
import {shownVolumesAddUp, type RecapWords} from '../../models/recap-files';
import type {ExportedEntry, Recap} from '../../models/repositories';
import {ONE_M3, roundToHundredths, type Volume} from '../../models/volume';

const WIDTHS = [6, 34, 20, 14, 15, 14];
/** Leaves room for a group's names above its logs, and its total and signatures below. */
const LOGS_PER_PAGE = 40;
const LINE = {points: 15, characters: 95};

const BOLD = {fontWeight: 'bold'} as const;
const HEAD = {...BOLD, bottomBorderStyle: 'thin'} as const;
const FIGURE_HEAD = {...HEAD, align: 'right'} as const;
const TOTAL = {...BOLD, topBorderStyle: 'thin'} as const;

const across = (columnSpan: number, cell: CellObject): Row => [
  {...cell, columnSpan},
  ...Array<null>(columnSpan - 1).fill(null),
];

// A merged cell does not grow with its text.
const line = (value: string) =>
  across(6, {
    value,
    wrap: true,
    alignVertical: 'top',
    height: Math.min(400, LINE.points * Math.ceil(value.length / LINE.characters)),
  });

const title = (value: string) => across(6, {value, ...BOLD, fontSize: 14, height: 22});

const signature = (value: string): CellObject => ({value, topBorderStyle: 'thin', align: 'center'});

const totalsRow = (value: string, {count, volume}: Totals, style = {}): Row => [
  ...across(4, {value, ...style}),
  {value: count, ...style},
  {value: roundToHundredths(volume) / 100, format: '0.00', ...style},
];

export const logVolumeCell = (volume: Volume) => ({value: volume / ONE_M3, format: '0.0000'});

const logRow = (entry: ExportedEntry, index: number): Row => [
  {value: index + 1, align: 'left'},
  entry.logNumber.length > 30 ? {value: entry.logNumber, wrap: true} : entry.logNumber,
  entry.species,
  entry.lengthCm,
  entry.diameterCm,
  logVolumeCell(entry.volume),
];

/** The totals of all groups, and then each group's pages for the clerk and the receiver to sign. */
export const recapSheet = (recap: Recap, entries: ExportedEntry[][], words: RecapWords) => {
  const {groupBy, groups, total} = recap;
  const data: Row[] = [
    title(words.title),
    line(words.range),
    line(words.exported),
    [],
    [
      ...across(4, {value: words.labels[groupBy], ...HEAD}),
      ...[words.count, 'm³'].map(value => ({value, ...FIGURE_HEAD})),
    ],
    ...groups.map(group => totalsRow(group.party.name, group)),
    totalsRow(words.grandTotal, total, TOTAL),
    ...(shownVolumesAddUp(recap) ? [] : [line(words.roundingNote)]),
  ];
  const breaks: number[] = [];
  const fields = ['date', ...PARTY_KINDS.filter(kind => kind !== groupBy)] as const;
  const heads: Row = words.columns.map((value, at) => ({value, ...(at < 3 ? HEAD : FIGURE_HEAD)}));

  groups.forEach((group, at) => {
    const logs = entries[at] ?? [];
    const facts = fields.map(field => {
      const values = [...new Set(logs.map(entry => entry[field]))];
      const shown = field === 'date' ? values.sort().map(words.day) : values;
      return line(`${words.labels[field]}: ${shown.join(', ')}`);
    });
    const name = title(`${words.labels[groupBy]}: ${group.party.name}`);
    logs.forEach((entry, index) => {
      if (index % LOGS_PER_PAGE === 0) {
        breaks.push(data.length);
        data.push(name, ...(index === 0 ? facts : []), [], heads);
      }
      data.push(logRow(entry, index));
    });
    data.push(
      totalsRow(words.groupTotal, group, TOTAL),
      [{value: '', height: 60}],
      [null, signature(words.clerk), null, ...across(3, signature(words.receiver))],
    );
  });
  return {
    sheet: words.recapSheet,
    data,
    columns: WIDTHS.map(width => ({width})),
    showGridLines: false,
    breaks,
  };
};
