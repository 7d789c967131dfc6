import type {FileAccess} from '../../models/device';
import {refuseNoAccess} from '../../models/file-error';

const picked = new Map<string, File>();
let pickCount = 0;

const fileAt = (path: string) => picked.get(path) ?? refuseNoAccess(path);

const chooseFile = () =>
  new Promise<File | undefined>(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: '.csv,.xls,.xlsx',
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });

export const files: FileAccess = {
  async pick() {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    const path = String(++pickCount);
    picked.set(path, file);
    return {name: file.name, path};
  },
  size: async path => fileAt(path).size,
  read: async path => new Uint8Array(await fileAt(path).arrayBuffer().catch(refuseNoAccess)),
  discard: async path => {
    picked.delete(path);
  },
};
