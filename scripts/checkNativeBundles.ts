// Compiles the iOS and Android bundles to Hermes bytecode, and checks that they hold only production code.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { spawnExpo } from '@/dev/server/spawnExpo';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|benchmarks|scripts)\/|^(?!.*node_modules).*__tests__/;

function checkBundle(platform: string): void {
  const metadata = JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'));
  const bundlePath = join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));

  assert.equal(
    readFileSync(bundlePath).toString('hex', 0, 8),
    HERMES_MAGIC_HEX,
    `Not Hermes bytecode: bundlePath=${bundlePath}`,
  );
  assert.ok(sources.includes('/AppRoot.tsx'), `The source map lacks /AppRoot.tsx: bundlePath=${bundlePath}`);
  assert.deepEqual(
    forbiddenSources,
    [],
    `Development code in the bundle: platform=${platform}, sources=${forbiddenSources.join()}`,
  );
  console.log(`${platform}: Hermes bytecode from ${sources.length} modules, none of them development code`);
}

async function checkNativeBundles(): Promise<void> {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const [exitCode] = await once(
    spawnExpo(['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]),
    'exit',
  );

  assert.equal(exitCode, 0, `expo export failed: exitCode=${exitCode}`);
  PLATFORMS.forEach(checkBundle);
}

void checkNativeBundles();
