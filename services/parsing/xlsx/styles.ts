import {formatsByIds} from '../number-format';
import {refuseTooManyCells} from './strings';
import {attribute, decodeText, isTrue, type TagVisitor} from './xml';

// The other lists hold <xf>, <font> and <numFmt> too, for named styles and conditional formats.
const LISTS = new Set(['numFmts', 'fonts', 'cellXfs', 'cellStyleXfs', 'dxfs']);

const formatIdOf = attribute('numFmtId');
const formatCodeOf = attribute('formatCode');
const fontOf = attribute('fontId');
const valueOf = attribute('val');

/** Collects each cell style's number format, and whether its font is struck through. */
export const createStylesReader = () => {
  const customCodes = new Map<number, string>();
  const formatIds: number[] = [];
  const struckFonts: boolean[] = [];
  const isStruck: boolean[] = [];
  let list = '';

  const visit: TagVisitor = (name, attributes) => {
    if (LISTS.has(name)) {
      list = name;
    } else if (name === 'numFmt' && list === 'numFmts') {
      customCodes.set(Number(formatIdOf(attributes)), decodeText(formatCodeOf(attributes) ?? ''));
    } else if (name === 'font' && list === 'fonts') {
      refuseTooManyCells(struckFonts.push(false));
    } else if (name === 'strike' && list === 'fonts') {
      struckFonts[struckFonts.length - 1] = isTrue(valueOf(attributes) ?? '1');
    } else if (name === 'xf' && list === 'cellXfs') {
      isStruck.push(struckFonts[Number(fontOf(attributes) ?? 0)] ?? false);
      refuseTooManyCells(formatIds.push(Number(formatIdOf(attributes) ?? 0)));
    }
  };
  return {
    visit,
    isStruck,
    formats: (date1904: boolean) => formatsByIds(formatIds, customCodes, date1904),
  };
};
