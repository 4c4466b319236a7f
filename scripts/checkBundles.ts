// Exports the production bundles for iOS and Android, and fails if one holds development code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo, withTemporaryDirectory } from './expoCli';

const DEVELOPMENT_SOURCE = /^\/(dev|test|bench|scripts)\//;

function listBundleSources(outputDirectory: string, platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
}

withTemporaryDirectory((outputDirectory) => {
  // The Hermes compiler is published for x86-64 only on Linux.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const options = ['--source-maps', ...(hasCompiler ? [] : ['--no-bytecode'])];
  runExpo(['export', '-p', 'ios', '-p', 'android', '--output-dir', outputDirectory, ...options]);

  for (const platform of ['ios', 'android']) {
    const sources = listBundleSources(outputDirectory, platform);
    assert(sources.includes('/src/App.tsx'), `the ${platform} source map lacks /src/App.tsx`);
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
      [],
      `the ${platform} bundle holds development modules`,
    );
    console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
  }
});
