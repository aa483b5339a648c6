import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { ROOT_DIRECTORY } from './processes/rootDirectory';
import { runExpoExport } from './processes/spawnExpo';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
// Source maps give paths from the project root, with a leading slash.
const FORBIDDEN_SOURCE = /^\/(dev|e2e|server|test)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  if (!bundleName) throw new Error(`No bundle was exported: platform=${platform}`);

  const bundleFile = path.join(directory, bundleName);
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8')));
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`Unknown path format in the source map: platform=${platform}, expected /src/App.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`Development code in the ${platform} bundle: ${forbiddenSources.join(', ')}`);
  }
  console.info(`${platform}: ${(statSync(bundleFile).size / 1e6).toFixed(2)} MB, ${sources.length} modules`);
}

async function checkPhoneBundles(): Promise<void> {
  // Hermes's compiler has no build for Linux on Arm.
  const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');
  await runExpoExport([
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ]);
  PLATFORMS.forEach(checkBundle);
}

void checkPhoneBundles();
