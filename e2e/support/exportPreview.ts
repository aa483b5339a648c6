import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/processes/rootDirectory';
import { runExpoExport } from '../../dev/processes/spawnExpo';

export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

const SOURCE_HASH_FILE = path.join(PREVIEW_DIRECTORY, 'source-hash.txt');
const SOURCE_PATHS = [
  'src',
  'assets',
  'dev/preview',
  'dev/index.ts',
  'dev/app.config.js',
  'dev/metro.config.js',
  'babel.config.js',
  'package-lock.json',
];

/** Exports the browser preview, unless the last export was made from the same sources. */
export async function exportPreview(): Promise<void> {
  const sourceHash = hashSources();
  if (existsSync(SOURCE_HASH_FILE) && readFileSync(SOURCE_HASH_FILE, 'utf8') === sourceHash) return;

  await runExpoExport(['--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY, './dev']);
  writeFileSync(SOURCE_HASH_FILE, sourceHash);
}

function hashSources(): string {
  const hash = createHash('sha256');
  const files = SOURCE_PATHS.flatMap((sourcePath) => listFiles(path.join(ROOT_DIRECTORY, sourcePath)));
  for (const file of files.filter((name) => !/\.test\.tsx?$/.test(name))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

function listFiles(entryPath: string): string[] {
  if (!statSync(entryPath).isDirectory()) return [entryPath];
  return readdirSync(entryPath).flatMap((name) => listFiles(path.join(entryPath, name)));
}
