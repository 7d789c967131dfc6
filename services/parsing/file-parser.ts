import type {FileParser} from '../../models/app-services';
import type {FileAccess} from '../../models/device';
import {toLogList} from '../../models/log-list/log-list';
import {refuseOversized} from '../../models/log-list/sheet';
import {readSheet} from './read-sheet';

export const createFileParser = (files: Pick<FileAccess, 'size' | 'read'>): FileParser => ({
  async parse(path, task) {
    refuseOversized(await files.size(path));
    return toLogList(await readSheet(await files.read(path), task));
  },
});
