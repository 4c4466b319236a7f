const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const babelJest = require('babel-jest');

function createBabelTransformer(platform) {
  return babelJest.createTransformer({
    presets: [require.resolve('babel-preset-expo')],
    // Without `engine`, Babel compiles for a legacy runtime whose object spread differs from the phone's.
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });
}

const BABEL_BY_PLATFORM = {
  ios: createBabelTransformer('ios'),
  android: createBabelTransformer('android'),
};

function readOrCreateJson(directory, name, createValue) {
  const path = join(directory, name);
  if (existsSync(path)) return JSON.parse(readFileSync(path, 'utf8'));
  const value = createValue();
  // Renamed into place, so that another worker never reads a partial file.
  const temporaryPath = `${path}.${process.pid}`;
  mkdirSync(directory, { recursive: true });
  writeFileSync(temporaryPath, JSON.stringify(value));
  renameSync(temporaryPath, path);
  return value;
}

/**
 * babel-jest, with one cache for both phone projects where Jest keeps one each. Outside production
 * builds, the preset uses the platform only to inline `process.env.EXPO_OS`.
 */
function createTransformer({ platform }) {
  const selectBabel = (source) => BABEL_BY_PLATFORM[source.includes('EXPO_OS') ? platform : 'ios'];
  const getCacheKey = (source, filePath, options) =>
    selectBabel(source).getCacheKey(source, filePath, { ...options, configString: '' });

  return {
    canInstrument: true,
    getCacheKey,
    process(source, filePath, options) {
      const directory = join(options.config.cacheDirectory, 'shared-babel-cache');
      return readOrCreateJson(directory, getCacheKey(source, filePath, options), () =>
        selectBabel(source).process(source, filePath, options),
      );
    },
  };
}

module.exports = { createTransformer };
