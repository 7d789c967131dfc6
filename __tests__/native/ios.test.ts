import {existsSync, readdirSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {fonts} from '../../stylesheets/metrics';
import {
  BOTH_PLATFORMS,
  filesIn,
  LANGUAGES,
  linkedOn,
  parseXml,
  read,
  runNode,
} from '../support/native-projects';

const APP = 'ios/TimberLogInventory';

const parsedBy = code => JSON.parse(runNode('--input-type=module', '-e', code));
const parsePlist = path =>
  parsedBy(
    `import {parse} from 'plist'; console.log(JSON.stringify(parse(${JSON.stringify(read(path))})))`,
  );

const info = parsePlist(`${APP}/Info.plist`);
const {objects} = parsedBy(
  `import xcode from 'xcode'; console.log(JSON.stringify(xcode.project('${APP}.xcodeproj/project.pbxproj').parseSync().hash.project))`,
);

const resources = Object.values(objects.PBXResourcesBuildPhase)[0].files.map(({value}) =>
  join(
    'ios',
    objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path.replaceAll('"', ''),
  ),
);

test('autolinking lists exactly the intended libraries', () => {
  expect(Object.keys(linkedOn('ios')).sort()).toEqual(BOTH_PLATFORMS);
});

test('every resource of the project exists, the privacy manifest among them', () => {
  expect(resources.filter(path => !existsSync(path))).toEqual([]);
  expect(resources).toContain(join(APP, 'PrivacyInfo.xcprivacy'));
  expect(parsePlist(`${APP}/PrivacyInfo.xcprivacy`)).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the declared fonts are the theme’s and the icons’, and all are bundled', () => {
  // The icon library's pod copies its own.
  const iconFonts = readdirSync(
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  );
  const ownFonts = resources.filter(path => path.endsWith('.ttf')).map(path => basename(path));
  expect(ownFonts.sort()).toEqual(
    Object.values(fonts)
      .map(font => `${font}.ttf`)
      .sort(),
  );
  expect(info.UIAppFonts).toEqual([...ownFonts, ...iconFonts]);
});

test('kept exports show in Files, and the languages are declared', () => {
  expect(info).toMatchObject({
    UIFileSharingEnabled: true,
    LSSupportsOpeningDocumentsInPlace: true,
    CFBundleLocalizations: LANGUAGES,
  });
});

test('the launch screen parses, and every image that is named exists', () => {
  const {image} = parseXml(`${APP}/${info.UILaunchStoryboardName}.storyboard`).document.resources;
  const images = filesIn(`${APP}/Images.xcassets`, /set[/\\]Contents\.json$/).flatMap(path =>
    JSON.parse(read(path)).images.map(({filename}) => join(dirname(path), filename)),
  );
  expect(images.filter(path => existsSync(path)).map(path => basename(dirname(path)))).toEqual([
    'AppIcon.appiconset',
    `${image.name}.imageset`,
  ]);
});
