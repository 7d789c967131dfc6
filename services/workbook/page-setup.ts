import type {Feature, FileContent} from 'write-excel-file/universal-single-thread';

/** Excel takes no more. */
const MAX_BREAKS = 1023;

const ONE_PAGE_WIDE = '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>';
const A4 =
  '<pageMargins left="0.6" right="0.6" top="0.5" bottom="0.6" header="0.3" footer="0.3"/>' +
  '<pageSetup paperSize="9" orientation="portrait" fitToWidth="1" fitToHeight="0"/>' +
  '<headerFooter><oddFooter>&amp;C&amp;P / &amp;N</oddFooter></headerFooter>';

const rowBreaks = (rows: number[]) =>
  `<rowBreaks count="${rows.length}" manualBreakCount="${rows.length}">` +
  `${rows.map(row => `<brk id="${row}" max="16383" man="1"/>`).join('')}</rowBreaks>`;

/** Prints on numbered A4 pages, and opens on the second sheet, whose pages end after these rows. */
export const pageSetup = (breaks: number[]): Feature<FileContent | string> => ({
  files: {
    transform: {
      'xl/workbook.xml': {transform: xml => xml.replace('<workbookView', '$& activeTab="1"')},
      'xl/worksheets/sheet{id}.xml': {
        insert: (_, {sheetIndex}) =>
          A4 + (sheetIndex === 1 ? rowBreaks(breaks.slice(0, MAX_BREAKS)) : ''),
        transform: (xml, _, {sheetIndex}) =>
          xml
            .replace('<dimension', `${ONE_PAGE_WIDE}$&`)
            .replace(/tabSelected="\w+"/, `tabSelected="${sheetIndex}"`),
      },
    },
  },
});
