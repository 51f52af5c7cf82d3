// The native halves of the phone's libraries. Their JavaScript halves run for real.
// A test reads or changes them through React Native's `NativeModules`, such as `NativeModules.RNShare.open`.

const CACHE_FOLDER = '/data/hindcast/cache';

const answering = (value) => jest.fn(async () => value);
const dialog = () => ({ open: jest.fn(() => new Promise(() => {})), dismiss: answering(true) });

export const createNativeModules = () => ({
  ReactNativeFs: {
    getConstants: () => ({ CachesDirectoryPath: CACHE_FOLDER }),
    mkdir: answering(),
    readDir: answering([]),
    unlink: answering(),
    appendFile: answering(),
  },
  RNShare: {
    getConstants: () => ({}),
    open: answering({ success: true, message: '' }),
    shareSingle: answering({ success: true, message: '' }),
    isPackageInstalled: answering(true),
    isBase64File: answering(false),
  },
  RNViewShot: { captureRef: answering(`file://${CACHE_FOLDER}/capture.png`), releaseCapture: jest.fn() },
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  RNCDatePicker: dialog(),
  RNCTimePicker: dialog(),
  RNCMaterialDatePicker: dialog(),
  RNCMaterialTimePicker: dialog(),
  AppState: {
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  DeviceEventManager: { invokeDefaultBackPressHandler: jest.fn() },
});
