import {FileError} from '../../../models/file-error';
import type {Steps} from '../../../models/task';
import {chooseSheet} from '../sheet-builder';
import {ANY_TAGS, attribute, decodeText, isTrue, visitTags, xmlPieces} from './xml';
import type {ZipEntry} from './zip';

type Entries = Map<string, ZipEntry>;

const folderOf = (path: string) => path.slice(0, path.lastIndexOf('/') + 1);

const resolve = (from: string, target: string) =>
  (target.startsWith('/') ? target.slice(1) : folderOf(from) + target)
    .replace(/[^/]+\/\.\.\/|(^|\/)\.\//g, '$1')
    .toLowerCase();

/** Gives the part's tags of one name, each as a reader of its attributes. */
function* readTags(entry: ZipEntry | undefined, ...names: string[]) {
  const tags: {name: string; attributes: string}[] = [];
  for (const {xml} of entry ? xmlPieces(entry) : []) {
    visitTags(
      xml,
      ANY_TAGS,
      (name, attributes) => names.includes(name) && tags.push({name, attributes}),
    );
    yield 0;
  }
  return (name: string) =>
    tags
      .filter(tag => tag.name === name)
      .map(tag => (key: string) => decodeText(attribute(key)(tag.attributes) ?? ''));
}

type Link = {id: string; type: string; path: string};

function* readLinks(entries: Entries, path: string): Steps<Link[]> {
  const folder = folderOf(path);
  const entry = entries.get(`${folder}_rels/${path.slice(folder.length)}.rels`);
  const tags = yield* readTags(entry, 'Relationship');
  return tags('Relationship').map(link => ({
    id: link('Id'),
    type: link('Type').replace(/.*\//, ''),
    path: resolve(path, link('Target').replace(/\\/g, '/')),
  }));
}

/** Finds the parts to read. Where a small exporter leaves out a link, the usual name stands in. */
export function* readWorkbook(entries: Entries) {
  const pathOf = (links: Link[], type: string, usual: string) =>
    links.find(link => link.type === type && entries.has(link.path))?.path ?? usual;

  const path = pathOf(yield* readLinks(entries, ''), 'officeDocument', 'xl/workbook.xml');
  // Word files, OpenDocument and XLSB are zip archives too.
  const entry = path.endsWith('.xml') ? entries.get(path) : undefined;
  const tags = yield* readTags(entry, 'sheet', 'workbookPr', 'calcPr');
  const links = yield* readLinks(entries, path);

  const tabs = tags('sheet').flatMap((tab, index) => {
    const link = links.find(({id}) => id === tab('id'));
    const sheetPath = link?.path ?? resolve(path, `worksheets/sheet${index + 1}.xml`);
    const isWorksheet = link ? link.type === 'worksheet' : entries.has(sheetPath);
    return isWorksheet
      ? [{name: tab('name'), sheetPath, isHidden: /hidden/i.test(tab('state'))}]
      : [];
  });
  const {first, otherSheets} = chooseSheet(tabs);
  const sheet = first && entries.get(first.sheetPath);
  if (!sheet) {
    throw new FileError({code: 'unreadable', cause: first ? 'damaged' : 'not-a-list'});
  }
  const part = (type: string) => entries.get(pathOf(links, type, resolve(path, `${type}.xml`)));
  return {
    sheet,
    sheetName: first.name,
    otherSheets,
    styles: part('styles'),
    strings: part('sharedStrings'),
    date1904: tags('workbookPr').some(tag => isTrue(tag('date1904'))),
    calculatesOnOpening: tags('calcPr').some(tag => isTrue(tag('fullCalcOnLoad'))),
  };
}
