// Exports the iOS and Android release bundles, prints their sizes, and fails if one contains a file
// that is not release code.
import { execSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = 'build/release';
const CACHE_DIRECTORY = path.resolve('node_modules/.cache/release-check');
const RELEASE_ENTRY = '/index.ts';
const NON_RELEASE_SOURCE_PATTERN = /^\/(dev|e2e|scripts|server|test)\//;

type Platform = (typeof PLATFORMS)[number];
type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> };

function readOutputJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function exportBundles() {
  // The Hermes compiler has no binary for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const flags = hasHermesCompiler ? '--source-maps' : '--no-bytecode --source-maps';

  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  execSync(`expo export --output-dir ${OUTPUT_DIRECTORY} ${flags}`, {
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://api.swingtag.example',
      // Metro caches the inlined URL under TMPDIR, where a real release build must not find it.
      TMPDIR: CACHE_DIRECTORY,
    },
  });
}

function checkBundle(platform: Platform) {
  const { bundle } = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);

  // With another path format in the source map, the pattern below would silently match nothing.
  if (!sources.includes(RELEASE_ENTRY)) {
    throw new Error(`The ${platform} source map does not list ${RELEASE_ENTRY}`);
  }
  const nonReleaseSources = sources.filter((source) => NON_RELEASE_SOURCE_PATTERN.test(source));
  if (nonReleaseSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${nonReleaseSources.join(', ')}`);
  }

  const megabytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size / 1_000_000;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules (${bundle})`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
