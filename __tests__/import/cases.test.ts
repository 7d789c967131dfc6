import {readFileSync} from 'node:fs';
import {fixture, inspect} from '../support/lists';

describe.each(['lists', 'office-forms', 'program-files', 'sheet-layouts'])('%s', folder => {
  const expected = JSON.parse(Buffer.from(fixture('expected.json', folder)).toString());

  test.each(Object.entries(expected))(
    '%s',
    async (name, {shows: _shows, columns, orDoubt, ...result}) => {
      const letters = {logNumber: columns?.log, volume: columns?.volume};
      const got = await inspect(fixture(name, folder), letters);
      const isUnsure = got.verdict === 'doubt' || got.error === 'columns-not-found';
      expect(got).toMatchObject(orDoubt && isUnsure ? {} : result);
    },
  );
});

test.each(['log-list.csv', 'office-form.xlsx'])('the sample %s has 300 logs', async name => {
  const {logs, totalM3} = await inspect(new Uint8Array(readFileSync(`samples/${name}`)));
  expect([logs.length, totalM3]).toEqual([300, '1391.10']);
});
