import {FileError} from '../../../models/file-error';
import {MAX_CELLS} from '../../../models/log-list/sheet';
import {textCell} from '../sheet-builder';
import {decodeText, type TagVisitor} from './xml';

export const refuseTooManyCells = (count: number) => {
  if (count > MAX_CELLS) {
    throw new FileError({code: 'too-large', cause: 'unpacked'});
  }
};

/** Picks out the runs of a shared or inline string, leaving out phonetic guides. */
export const runVisitor = (onRun: (raw: string) => void): TagVisitor => {
  let isPhonetic = false;
  return (name, _, text) => {
    if (name === 't' && !isPhonetic) {
      onRun(text);
    }
    // A guide has one text.
    isPhonetic = name === 'rPh' || (isPhonetic && name !== 't');
  };
};

export const sharedStringsVisitor = (strings: string[]): TagVisitor => {
  let text = '';
  const visitRun = runVisitor(raw => {
    text = textCell(text + decodeText(raw));
    strings[strings.length - 1] = text;
  });
  return (name, attributes, raw) => {
    if (name === 'si') {
      refuseTooManyCells(strings.push((text = '')));
    }
    visitRun(name, attributes, raw);
  };
};
