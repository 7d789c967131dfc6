import {decode} from 'saxen';
import type {XmlVisitor} from './walk-xml';

// Excel writes characters that XML forbids as _x000D_.
const unescape = (text: string) =>
  text.includes('_x')
    ? text.replace(/_x([\da-f]{4})_/gi, (_, code: string) =>
        String.fromCharCode(parseInt(code, 16)),
      )
    : text;

export const decodeText = (raw: string) => unescape(decode(raw));

const PLAIN_STRING = /<si><t(?: xml:space="preserve")?>([^<]*)<\/t>(?=<\/si>)/y;

/** Joins the runs of each shared or inline string, leaving out phonetic guides. */
export const stringVisitor = (onString: (text: string) => void): Required<XmlVisitor> => {
  let raw = '';
  let inText = false;
  let inPhonetic = false;
  return {
    shortcut: {
      endTag: '</si>',
      read: (xml, start) => {
        PLAIN_STRING.lastIndex = start;
        const text = PLAIN_STRING.exec(xml)?.[1];
        if (text !== undefined) {
          onString(decodeText(text));
        }
        return text !== undefined;
      },
    },
    open: name => {
      inPhonetic ||= name === 'rPh';
      inText = name === 't' && !inPhonetic;
    },
    text: text => {
      if (inText) {
        raw += text;
      }
    },
    close: name => {
      inText = false;
      if (name === 'si' || name === 'is') {
        onString(decodeText(raw));
        raw = '';
      } else if (name === 'rPh') {
        inPhonetic = false;
      }
    },
  };
};
