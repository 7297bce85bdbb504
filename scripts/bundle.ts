import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PLATFORMS, runCommand, runReactNative, type Platform } from './native/commands';

const MAX_BYTECODE_BYTE_COUNT = 3_200_000;
const EXCLUDED_DIRECTORIES = ['dev', 'test'];

const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

type BundlePaths = { bytecodePath: string; sourceMapPath: string };

/** Uses the options of the Gradle and Xcode release builds, which leave minification to Hermes. */
function buildBundle(platform: Platform): BundlePaths {
  const outputDirectory = `build/bundle/${platform}`;
  const bundlePath = `${outputDirectory}/index.js`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  mkdirSync(outputDirectory, { recursive: true });
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(`node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return { bytecodePath, sourceMapPath };
}

function findExcludedSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map(source => path.relative('.', source))
    .filter(source => EXCLUDED_DIRECTORIES.some(name => source.startsWith(name + path.sep)));
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

for (const platform of PLATFORMS) {
  const { bytecodePath, sourceMapPath } = buildBundle(platform);
  const byteCount = statSync(bytecodePath).size;
  console.log(`${platform}: ${formatMegabytes(byteCount)} of Hermes bytecode in ${bytecodePath}`);
  if (byteCount > MAX_BYTECODE_BYTE_COUNT) {
    console.error(`${platform}: bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTE_COUNT)}`);
    process.exitCode = 1;
  }
  for (const source of findExcludedSources(sourceMapPath)) {
    console.error(`${platform}: the release bundle includes ${source}`);
    process.exitCode = 1;
  }
}
