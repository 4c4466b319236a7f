const { transformSync } = require('esbuild');

// Several times as fast as Babel. It does not hoist `jest.mock`: logic tests inject their fakes.
module.exports = {
  process(source, filePath) {
    return transformSync(source, {
      loader: filePath.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      sourcefile: filePath,
      sourcemap: 'both',
    });
  },
};
