const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { extname } = require('node:path');
const { transformSync, version } = require('esbuild');

// React Native libraries publish JSX in .js files.
const LOADERS = { '.js': 'jsx', '.ts': 'ts', '.tsx': 'tsx' };
const TRANSFORMER_SOURCE = readFileSync(__filename);

/**
 * Many times as fast as Babel, but it does not hoist `jest.mock`, strip Flow types or compile worklets.
 * `options` are esbuild's transform options.
 */
function createTransformer(options = {}) {
  return {
    getCacheKey(source, filePath) {
      return createHash('sha1')
        .update(TRANSFORMER_SOURCE)
        .update(JSON.stringify([version, options, filePath]))
        .update(source)
        .digest('hex');
    },
    process(source, filePath) {
      return transformSync(source, {
        loader: LOADERS[extname(filePath)],
        format: 'cjs',
        target: 'node20',
        jsx: 'automatic',
        sourcefile: filePath,
        sourcemap: 'both',
        ...options,
      });
    },
  };
}

module.exports = { createTransformer };
