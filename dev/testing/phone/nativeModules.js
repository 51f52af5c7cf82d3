// The native halves of the phone's libraries. Their JavaScript halves run for real.
// A test reads or changes them through React Native's `NativeModules`, such as `NativeModules.RNShare.open`.

const CACHE_FOLDER = '/data/hindcast/cache';

const answering = (value) => jest.fn(async () => value);
const dialog = () => ({ open: jest.fn(() => new Promise(() => {})), dismiss: answering(true) });

export const createNativeModules = () => ({
  ReactNativeFs: {
    getConstants: () => ({ CachesDirectoryPath: CACHE_FOLDER }),
    exists: answering(false),
    mkdir: answering(),
    moveFile: answering(),
    readDir: answering([]),
    unlink: answering(),
    writeFile: answering(),
    appendFile: answering(),
  },
  RNShare: {
    getConstants: () => ({}),
    open: answering({ success: true, message: '' }),
    shareSingle: answering({ success: true, message: '' }),
    isPackageInstalled: answering(true),
  },
  RNViewShot: { captureRef: answering(`file://${CACHE_FOLDER}/capture.png`), releaseCapture: jest.fn() },
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  RNCDatePicker: dialog(),
  RNCTimePicker: dialog(),
  RNCMaterialDatePicker: dialog(),
  RNCMaterialTimePicker: dialog(),
  DeviceEventManager: { invokeDefaultBackPressHandler: jest.fn() },
});
