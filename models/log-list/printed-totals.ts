import type {Volume} from '../volume';
import {filledTexts, isNumber, shapeOf} from './cell-shape';
import {meaningsOf} from './column-words';
import {namesVolume} from './headings';
import {labelIn} from './label-words';
import {cellsOf, mergeOverVolume, type Row} from './row';
import type {SheetRow} from './sheet';
import {readTotalVolume} from './volume-cell';

// A number that is no part of a date or a code, and the unit after it.
const FIGURE =
  /(?<![\w.,/-])(\d{1,7}(?:[ .,']\d{3}(?=[.,]\d))?([.,]\d{1,15})?)(?: *(m[3³\uFFFD]|cbm|fm)|(?![\w/-]|[.,]\d))/gi;

/** The figures that these cells call a volume or a total: `Volume: | 18.2`, `3 logs, 9.25 m³`. */
export const labelledVolumes = (cells: SheetRow['cells']): Volume[] => {
  const text = filledTexts(cells).join('  ');
  let [from, label] = [0, ''];
  return [...text.matchAll(FIGURE)].flatMap(match => {
    const [whole, figure, decimals, unit] = match;
    const before = text.slice(from, match.index).split('  ');
    // A label serves each of the figures after it.
    label = before.filter(part => /[^ :=]/.test(part)).pop() ?? label;
    const words = meaningsOf(label);
    const isTotal = labelIn(label) === 'total';
    from = match.index + whole.length;
    // A whole number is more often a count or a barge's capacity.
    const isVolume = decimals
      ? !!unit || namesVolume(words) || (isTotal && !words.includes('length'))
      : (!!unit || namesVolume(words)) && (isTotal || !words.includes('unknown'));
    const isOther = words.includes('other') || labelIn(label) === 'summary';
    return (isVolume && !isOther && readTotalVolume(figure)) || [];
  });
};

/** A total's figure: in the volume's column, merged over it, or else within its label. */
export const figureOf = (row: Row): Volume | undefined => {
  const {cells} = row.source;
  const {volume, length, diameter} = row.table.columns;
  const isLoose = (column: number) =>
    column !== length && column !== diameter && shapeOf(cells[column]) === 'decimal';
  return (
    readTotalVolume(cells[mergeOverVolume(row)?.left ?? volume]) ??
    labelledVolumes(cellsOf(row).filter(cell => !isNumber(cell)))[0] ??
    readTotalVolume(cells[[volume - 1, volume + 1].find(isLoose) ?? -1])
  );
};
