import assert from 'node:assert/strict';
import { existsSync, readdirSync, rmSync } from 'node:fs';

import { PLATFORMS, runCommand, runReactNative } from './commands';
import { listFiles, readJson, readText } from './files';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

export type LinkedPackages = Record<
  string,
  { platforms: { android: { sourceDir: string; libraryName?: string } | null; ios: object | null } }
>;

export function readLinkedPackages(): LinkedPackages {
  return JSON.parse(runReactNative(['config'])).dependencies;
}

function hasNativeCode(packageName: string): boolean {
  const directory = `node_modules/${packageName}`;
  return (
    existsSync(`${directory}/android`) ||
    readdirSync(directory).some(name => name.endsWith('.podspec'))
  );
}

export function checkAutolinking(linkedPackages: LinkedPackages): void {
  const { dependencies } = readJson<{ dependencies: object }>('package.json');
  const packageNames = Object.keys(dependencies).filter(name => name !== 'react-native');
  for (const name of packageNames.filter(hasNativeCode)) {
    for (const platform of PLATFORMS) {
      assert.ok(linkedPackages[name]?.platforms[platform], `${name} is not linked on ${platform}`);
    }
  }
}

export function checkCodegen(linkedPackages: LinkedPackages): void {
  const libraryNames = Object.values(linkedPackages).flatMap(
    ({ platforms }) => platforms.android?.libraryName ?? [],
  );
  for (const platform of PLATFORMS) {
    const outputDirectory = `build/codegen/${platform}`;
    rmSync(outputDirectory, { recursive: true, force: true });
    runCommand(process.execPath, [
      CODEGEN_SCRIPT,
      '-p',
      '.',
      '-t',
      platform,
      '-o',
      outputDirectory,
    ]);
    const headerPaths = listFiles(outputDirectory, '.h');
    for (const name of libraryNames) {
      assert.ok(
        headerPaths.some(headerPath => headerPath.includes(name)),
        `codegen wrote no header for ${name} on ${platform}`,
      );
    }
  }
  const moduleProviders = listFiles('build/codegen/ios', 'RCTModuleProviders.mm').map(readText);
  assert.ok(
    moduleProviders.length === 1 && !moduleProviders.join().includes('RNDatePickerManager'),
    'RCTModuleProviders.mm must not list RNDatePickerManager; run `npx patch-package`',
  );
}
