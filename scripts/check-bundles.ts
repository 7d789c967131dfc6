// Makes each phone's release bundle and compiles it with Hermes, as Gradle and Xcode do.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const folder = mkdtempSync(join(tmpdir(), 'timber-bundle-'));

for (const platform of ['android', 'ios']) {
  const bundle = join(folder, `${platform}.js`);
  const options = [
    '--platform',
    platform,
    '--dev',
    'false',
    '--minify',
    'false',
    '--entry-file',
    'index.js',
  ];
  execFileSync(
    'npx',
    ['react-native', 'bundle', ...options, '--bundle-output', bundle, '--assets-dest', folder],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  execFileSync(HERMESC, ['-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle], {
    stdio: 'inherit',
  });

  const code = readFileSync(bundle, 'utf8');
  // It is not linked on iOS, where importing it would crash the app at start.
  assert.equal(
    /['"]RNShare['"]/.test(code),
    platform === 'android',
    'react-native-share belongs to Android alone',
  );
  assert.ok(!code.includes('sqlite3InitModule'), 'The browser’s SQLite is in a phone bundle');
  console.log(
    `${platform}: ${(statSync(`${bundle}.hbc`).size / 2 ** 20).toFixed(1)} MB of Hermes bytecode`,
  );
}
rmSync(folder, {recursive: true});
