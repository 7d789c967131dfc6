import type {Services} from '../models/app-services';
import {openRepositories} from './database';
import {connect} from './device/connect';
import {exporter} from './device/exporter';
import {files} from './device/files';
import {textField} from './device/text-field';
import {createFileParser} from './parsing/file-parser';

export const openServices = async (): Promise<Services> => ({
  ...(await openRepositories(connect)),
  parser: createFileParser(files),
  files,
  exporter,
  textField,
});
