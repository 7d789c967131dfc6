import type {Attributes} from 'saxen';
import {FileError} from '../../../models/file-error';
import {MAX_UNPACKED_BYTES, type Sheet} from '../../../models/log-list/sheet';
import type {Pacer} from '../../../models/task';
import type {Lookups} from '../number-format';
import {decodeText, stringVisitor} from './strings';
import {stylesVisitor} from './styles';
import {walkXml, type XmlVisitor} from './walk-xml';
import {worksheetVisitor} from './worksheet';
import {listZip} from './zip';

const folderOf = (path: string) => path.slice(0, path.lastIndexOf('/') + 1);

const resolve = (from: string, target: string) =>
  (target.startsWith('/') ? target.slice(1) : folderOf(from) + target)
    .replace(/[^/]+\/\.\.\/|(^|\/)\.\//g, '$1')
    .toLowerCase();

/** Streams the first visible sheet. Other sheets are never unpacked. */
export const readXlsx = async (bytes: Uint8Array, pacer: Pacer): Promise<Sheet> => {
  const entries = listZip(bytes);
  if ([...entries.values()].reduce((sum, {size}) => sum + size, 0) > MAX_UNPACKED_BYTES) {
    throw new FileError({code: 'too-large', cause: 'unpacked'});
  }
  const progress = {done: 0, total: Infinity};

  const walk = async (path: string, visitor: XmlVisitor) => {
    const entry = entries.get(path);
    if (!entry) {
      throw new Error(`Workbook lacks ${path}`);
    }
    for (const size of walkXml(entry, visitor)) {
      progress.done += size;
      if (pacer.isDue()) {
        await pacer.pause(progress.done / progress.total);
      }
    }
  };
  const tagsOf = async (path: string, ...names: string[]) => {
    const tags: (Attributes & {tag: string})[] = [];
    await walk(path, {
      open: (tag, attributes) => names.includes(tag) && tags.push({...attributes(), tag}),
    });
    return tags;
  };
  const linksOf = async (path: string) => {
    const linksPath = `${folderOf(path)}_rels/${path.slice(folderOf(path).length)}.rels`;
    const links = entries.has(linksPath) ? await tagsOf(linksPath, 'Relationship') : [];
    return links.map(({Id: id, Type = '', Target = ''}) => ({
      id,
      type: Type.slice(Type.lastIndexOf('/') + 1),
      path: resolve(path, Target),
    }));
  };

  // Word files, OpenDocument and XLSB are zip archives too.
  const workbookPath = (await linksOf('')).find(({type}) => type === 'officeDocument')?.path;
  const tags = workbookPath?.endsWith('.xml')
    ? await tagsOf(workbookPath, 'sheet', 'workbookPr')
    : [];
  const links = await linksOf(workbookPath ?? '');
  const [first, ...others] = tags.flatMap(tag => {
    const id = Object.entries(tag).find(([name]) => name.endsWith(':id'))?.[1];
    const link = links.find(candidate => candidate.id === id && candidate.type === 'worksheet');
    const isVisible = (tag.state ?? 'visible') === 'visible';
    return link && isVisible ? [{name: decodeText(tag.name ?? ''), path: link.path}] : [];
  });
  if (!first) {
    throw new FileError({code: 'unreadable', cause: 'not-a-list'});
  }

  const date1904 = tags.some(tag => tag.date1904 === '1' || tag.date1904 === 'true');
  const lookups: Lookups = {strings: [], formats: []};
  const sheet: Sheet = {
    name: first.name,
    otherSheets: others.length,
    separator: null,
    rows: [],
    merges: [],
  };
  const linked = (type: string) =>
    links.find(link => link.type === type && entries.has(link.path))?.path;
  const parts = [
    {path: linked('styles'), visitor: stylesVisitor(lookups.formats, date1904)},
    {path: linked('sharedStrings'), visitor: stringVisitor(text => lookups.strings.push(text))},
    {path: first.path, visitor: worksheetVisitor(sheet, lookups)},
  ];
  progress.total = parts.reduce(
    (sum, {path = ''}) => sum + (entries.get(path)?.size ?? 0),
    progress.done,
  );
  for (const {path, visitor} of parts) {
    if (path) {
      await walk(path, visitor);
    }
  }
  return sheet;
};
