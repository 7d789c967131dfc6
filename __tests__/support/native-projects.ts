import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import {join, sep} from 'node:path';
import {XMLParser} from 'fast-xml-parser';

export const read = path => readFileSync(path, 'utf8');

/** Runs a script outside Jest's sandbox, and gives what it prints. */
export const runNode = (...args) =>
  execFileSync(process.execPath, args, {encoding: 'utf8', stdio: 'pipe'});

/** The libraries that autolinking gives a platform, by name. */
export const linkedOn = platform => {
  const {dependencies} = JSON.parse(
    runNode('node_modules/react-native/cli.js', 'config', '--platform', platform),
  );
  return Object.fromEntries(
    Object.entries(dependencies).filter(([, {platforms}]) => platforms[platform]),
  );
};

export const filesIn = (folder, pattern, skipped = ['build', 'Pods']) =>
  readdirSync(folder, {recursive: true})
    .map(path => join(folder, path))
    .filter(path => pattern.test(path) && !path.split(sep).some(name => skipped.includes(name)));

/** Throws unless the XML is well formed. */
export const parseXml = path =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: name => /^(uses-permission|locale$)/.test(name),
  }).parse(read(path), true);

export const BOTH_PLATFORMS = [
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@react-native-documents/picker',
  '@react-native-vector-icons/material-design-icons',
  '@sayem314/react-native-keep-awake',
  'react-native-blob-util',
  'react-native-localize',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
];

export const LANGUAGES = readdirSync('translation/resources');
