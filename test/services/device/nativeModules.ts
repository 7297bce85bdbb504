import { NativeModules } from 'react-native';

/** Registers a mock native module. Libraries look it up on import, so `require` them afterwards. */
export function registerNativeModule(name, members) {
  NativeModules[name] = { addListener: jest.fn(), removeListeners: jest.fn(), ...members };
  return NativeModules[name];
}

/** A rejection from a native module, which always carries a `code`. */
export function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

/** Registers the native half of react-native-fs over a map from path to bytes. */
export function registerFileSystem() {
  const files = new Map();
  const nativeFileSystem = registerNativeModule('RNFSManager', {
    RNFSCachesDirectoryPath: '/app data/cache',
    writeFile: jest.fn(async (path, base64) => files.set(path, Buffer.from(base64, 'base64'))),
    readFile: jest.fn(async path => files.get(path).toString('base64')),
    stat: jest.fn(async path => ({ size: files.get(path).length })),
    unlink: jest.fn(async directory => {
      const paths = [...files.keys()].filter(path => path.startsWith(`${directory}/`));
      paths.forEach(path => files.delete(path));
    }),
  });
  beforeEach(() => {
    files.clear();
    jest.clearAllMocks();
  });
  return { files, nativeFileSystem };
}
