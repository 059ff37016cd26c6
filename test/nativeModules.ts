// Mocks the native side of each library, so that the library's own JavaScript runs.
// Import it before any adapter.
import { NativeModules, Platform } from 'react-native';

export const nativeModules = {
  HtmlToPdf: { convert: jest.fn() },
  ImagePicker: { launchImageLibrary: jest.fn() },
  RNBootSplash: { hide: jest.fn() },
  RNDocumentPicker: {
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
    saveDocument: jest.fn(),
    writeDocuments: jest.fn(),
  },
  RNShare: { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() },
  RNZipArchive: {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    listContents: jest.fn(),
    unzip: jest.fn(),
    zipFiles: jest.fn(),
  },
};

Object.assign(NativeModules, nativeModules);

export function setOperatingSystem(name: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', name);
}

export function createNativeError(code: string) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.clearAllMocks();
  setOperatingSystem('ios');
});
