import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {filesIn, read, runNode} from '../support/native-projects';

test.each(['android', 'ios'])('codegen runs for %s', platform => {
  const folder = mkdtempSync(join(tmpdir(), 'timber-codegen-'));
  runNode(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '-p',
    '.',
    '-t',
    platform,
    '-o',
    folder,
    '-f',
  );
  const generated = filesIn(folder, /\.(h|java)$/, [])
    .map(read)
    .join();
  rmSync(folder, {recursive: true});

  const specs = [
    'NativeOPSQLiteSpec',
    'NativeDocumentPickerSpec',
    'NativeBlobUtilsSpec',
    'NativeReactNativeFsSpec',
    'RNSScreenStack',
  ];
  expect(specs.filter(spec => !generated.includes(spec))).toEqual([]);
});
