import {strToU8, zipSync} from 'fflate';

const link = (type, target) =>
  `<Relationship Id="${type}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${type}" Target="${target}"/>`;

/** An XLSX around hand-written sheet XML, for what SheetJS would never write. */
export const xlsxOf = (sheetXml, {strings = '', settings = '', extra = {}, level = 1} = {}) =>
  zipSync(
    {
      '_rels/.rels': strToU8(
        `<Relationships>${link('officeDocument', 'xl/workbook.xml')}</Relationships>`,
      ),
      'xl/workbook.xml': strToU8(
        `<workbook><sheets><sheet name="A &amp; B" r:id="worksheet"/></sheets>${settings}</workbook>`,
      ),
      'xl/_rels/workbook.xml.rels': strToU8(
        `<Relationships>${link('worksheet', '../xl/Sheet.xml')}${link('sharedStrings', '/xl/strings.xml')}</Relationships>`,
      ),
      'xl/strings.xml': strToU8(`<sst>${strings}</sst>`),
      'xl/sheet.xml': strToU8(`<worksheet>${sheetXml}</worksheet>`),
      ...extra,
    },
    {level, mtime: new Date(2027, 0, 6)},
  );

export const textCell = text => `<c t="inlineStr"><is><t>${text}</t></is></c>`;
export const HEADER_ROW = `<row>${textCell('Log No')}${textCell('Volume')}</row>`;
export const logRow = (logNumber, volume) =>
  `<row>${textCell(logNumber)}<c><v>${volume}</v></c></row>`;
