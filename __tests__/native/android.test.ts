import {existsSync} from 'node:fs';
import {basename, dirname} from 'node:path';
import {fonts} from '../../stylesheets/metrics';
import {
  BOTH_PLATFORMS,
  filesIn,
  LANGUAGES,
  linkedOn,
  parseXml,
  read,
} from '../support/native-projects';

const MAIN = 'android/app/src/main';
const ALLOWED_PERMISSIONS = ['android.permission.VIBRATE'];
const libraries = linkedOn('android');

const permissionsIn = path => {
  const {manifest} = parseXml(path);
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])];
};

test('autolinking lists exactly the intended libraries', () => {
  expect(Object.keys(libraries).sort()).toEqual([...BOTH_PLATFORMS, 'react-native-share'].sort());
});

test('the release keeps only the allowed permissions, whatever a library brings', () => {
  const sources = Object.values(libraries).map(({platforms}) => platforms.android.sourceDir);
  const manifests = [MAIN, 'node_modules/react-native/ReactAndroid/src/main', ...sources]
    .flatMap(folder => filesIn(folder, /AndroidManifest\w*\.xml$/))
    .filter(path => !/[/\\](debug|test|androidTest)[/\\]/.test(path));
  const asked = new Set(manifests.flatMap(permissionsIn).map(({name}) => name));
  expect(asked).toContain('android.permission.WAKE_LOCK');

  for (const {name, node} of permissionsIn('android/app/src/release/AndroidManifest.xml')) {
    (node === 'remove' ? asked.delete : asked.add).call(asked, name);
  }
  expect([...asked]).toEqual(ALLOWED_PERMISSIONS);
});

test('nothing is backed up, and the languages are declared', () => {
  const {application} = parseXml(`${MAIN}/AndroidManifest.xml`).manifest;
  expect(application).toMatchObject({allowBackup: 'false', localeConfig: '@xml/locale_config'});
  expect(
    parseXml(`${MAIN}/res/xml/locale_config.xml`)['locale-config'].locale.map(({name}) => name),
  ).toEqual(LANGUAGES);
});

test('every resource parses, and every one that is named exists', () => {
  const xmlFiles = filesIn('android/app/src', /\.xml$/);
  xmlFiles.forEach(parseXml);
  const text = xmlFiles.map(read).join();
  const defined = [
    ...filesIn(`${MAIN}/res`, /\.(png|xml)$/).map(
      path => `@${basename(dirname(path)).split('-')[0]}/${basename(path).split('.')[0]}`,
    ),
    ...[...text.matchAll(/<(string|color|style) name="(\w+)"/g)].map(
      ([, type, name]) => `@${type}/${name}`,
    ),
  ];
  // Those that start with abc_ are AppCompat's.
  expect(defined).toEqual(
    expect.arrayContaining(text.match(/@(string|color|style|mipmap|drawable|xml)\/(?!abc_)\w+/g)),
  );
});

test('the theme’s fonts are packed under the names that it uses', () => {
  expect(read('android/app/build.gradle')).toContain('assets.srcDirs += file("../../assets")');
  expect(Object.values(fonts).filter(font => !existsSync(`assets/fonts/${font}.ttf`))).toEqual([]);
});

test('the release is never signed with the debug key', () => {
  const [, buildTypes] = read('android/app/build.gradle').split('buildTypes');
  expect(buildTypes.split('release {')[1]).not.toContain('debug');
});

test('the activity has the screens’ fragment factory, from where the library has it', () => {
  const [, name] = read(`${MAIN}/java/com/timberloginventory/MainActivity.kt`).match(
    /import (\S+FragmentFactory)/,
  );
  const {sourceDir} = libraries['react-native-screens'].platforms.android;
  expect(existsSync(`${sourceDir}/src/main/java/${name.replaceAll('.', '/')}.kt`)).toBe(true);
});
