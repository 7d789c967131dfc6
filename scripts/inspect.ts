import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {diskParser} from './support/disk-parser';
import {inspectList} from './support/inspect-list';
import {memoryConnection} from './support/memory-connection';

const USAGE = 'Usage: npm run -s inspect -- [--log-column F|A+B --volume-column E] FILE...';

const main = async () => {
  const {values, positionals: files} = parseArgs({
    allowPositionals: true,
    options: {'log-column': {type: 'string'}, 'volume-column': {type: 'string'}},
  });
  if (
    files.length === 0 ||
    !Object.values(values).every(letter => /^[a-z]{1,2}(\+[a-z]{1,2})?$/i.test(letter))
  ) {
    throw new Error('Name at least one file, and columns by their letters.');
  }
  const letters = {logNumber: values['log-column'], volume: values['volume-column']};

  for (const file of files) {
    const connection = await memoryConnection();
    // npm runs scripts in the project's root, wherever it was called from.
    const path = resolve(process.env.INIT_CWD ?? '', file);
    const result = await inspectList(path, letters, diskParser, connection);
    await connection.close();
    console.log(JSON.stringify({file, ...result}));
    if ('error' in result) {
      process.exitCode = 1;
    }
  }
};

main().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 2;
});
