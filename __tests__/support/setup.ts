// Each native library is replaced by a stand-in that behaves as its source does.
jest.mock('@op-engineering/op-sqlite', () => require('./phone/op-sqlite').library);
jest.mock('@react-native-documents/picker', () => require('./phone/picker').library);
jest.mock('react-native-blob-util', () => require('./phone/blob-util').blobUtil);
jest.mock('@dr.pogodin/react-native-fs', () => require('./phone/react-native-fs').reactNativeFs);
jest.mock('react-native-share', () => require('./phone/sharing').reactNativeShare);
jest.mock('react-native/Libraries/Utilities/codegenNativeCommands', () => ({
  __esModule: true,
  default: () => require('./phone/text-input').commands,
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-localize', () => ({
  ...require('react-native-localize/mock'),
  getNumberFormatSettings: jest.fn(() => ({decimalSeparator: '.'})),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
