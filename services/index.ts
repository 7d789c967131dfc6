import type {Device} from '../models/app-services';
import {createStoredData} from './database/stored-data';
import {databaseFile} from './device/database-file';
import {exporter} from './device/exporter';
import {files} from './device/files';
import {screenLock} from './device/screen-lock';
import {textField} from './device/text-field';
import {createFileParser} from './parsing/file-parser';

export const device: Device = {
  storedData: createStoredData(databaseFile),
  parser: createFileParser(files),
  files,
  exporter,
  textField,
  screenLock,
};
