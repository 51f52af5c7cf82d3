const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Loads the entry of each package that Metro would. Worklets break in the CommonJS builds that `main` names. */
function packageFilter(manifest) {
  const entry = manifest['react-native'];
  return typeof entry === 'string' ? { ...manifest, main: entry } : manifest;
}

module.exports = (request, options) => resolveWithReanimated(request, { ...options, packageFilter });
