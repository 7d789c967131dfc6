import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import expected from '../fixtures/program-files/expected.json';
import {inspect} from '../support/lists';

test.each(Object.entries(expected))('%s', async (name, {shows: _shows, ...result}) => {
  const bytes = readFileSync(join(__dirname, '../fixtures/program-files', name));
  expect(await inspect(new Uint8Array(bytes))).toMatchObject(result);
});
