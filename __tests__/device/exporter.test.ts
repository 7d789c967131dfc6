import {Platform} from 'react-native';
import {exporter} from '../../services/device/exporter';
import {disk, picker, sharing} from '../support/phone';
import {DOCUMENTS} from '../support/phone/disk';

const csv = {name: 'recap.csv', text: '\uFEFFlogNumber\r\nÉ-1\r\n'};
const summary = {name: 'recap.txt', text: '1 log, 1.01 m³'};

test('the share sheet gets the CSV as a file and the summary as text', async () => {
  expect(await exporter.share({csv, summary})).toEqual({status: 'handed-over'});
  expect(sharing.sheets).toMatchObject([
    {files: Platform.select({ios: [csv], android: [csv, summary]}), message: summary.text},
  ]);
});

test('when sharing fails, the files stay in the documents folder until all data is cleared', async () => {
  sharing.isBroken = true;
  const folder = `${DOCUMENTS}/Exports`;
  expect(await exporter.share({csv, summary})).toEqual({status: 'kept', folder});
  expect([csv, summary].map(({name}) => disk.files.get(`${folder}/${name}`).toString())).toEqual([
    csv.text,
    summary.text,
  ]);

  await exporter.clear();
  expect(disk.files.size).toBe(0);
  await expect(exporter.clear()).resolves.toBeUndefined();
});

test('Save to device copies both files', async () => {
  expect(await exporter.save({csv, summary})).toEqual({status: 'saved'});
  expect(picker.saved).toMatchObject([{...csv, isMoved: false}, summary]);
});

test('a cancelled or failed save is never called saved', async () => {
  picker.cancelsSaving = true;
  expect(await exporter.save({csv, summary})).toEqual({status: 'handed-over'});

  Object.assign(picker, {cancelsSaving: false, saveError: 'No data was copied'});
  await expect(exporter.save({csv, summary})).rejects.toThrow('No data was copied');
});
