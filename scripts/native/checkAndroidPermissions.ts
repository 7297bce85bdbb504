import assert from 'node:assert/strict';

import type { LinkedPackages } from './checkLinking';
import { runCommand } from './commands';
import { listFiles, parseXml, readXml, type XmlElement } from './files';
import { ANDROID_SOURCE_DIRECTORY } from './paths';

const EXPECTED_PERMISSIONS = [
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];

/** Returns the elements of a library's source manifests and of the AAR files that it ships. */
function readLibraryManifests(sourceDirectory: string): XmlElement[] {
  const sourceElements = listFiles(`${sourceDirectory}/src`, '.xml')
    .filter(filePath => filePath.includes('AndroidManifest'))
    .flatMap(readXml);
  const archiveElements = listFiles(sourceDirectory, '.aar').flatMap(archivePath =>
    parseXml(runCommand('unzip', ['-p', archivePath, 'AndroidManifest.xml']), archivePath),
  );
  return [...sourceElements, ...archiveElements];
}

/** Applies the manifest merger's rule for permissions. Libraries from Maven are not included. */
export function checkAndroidPermissions(linkedPackages: LinkedPackages): void {
  const libraryElements = Object.values(linkedPackages).flatMap(({ platforms }) =>
    platforms.android ? readLibraryManifests(platforms.android.sourceDir) : [],
  );
  const appElements = ['main', 'release'].flatMap(sourceSet =>
    readXml(`${ANDROID_SOURCE_DIRECTORY}/${sourceSet}/AndroidManifest.xml`),
  );

  // In ascending priority, so that a later element overrides an earlier one.
  const permissions = new Set<string | undefined>();
  for (const { tagName, attributes } of [...libraryElements, ...appElements]) {
    if (!tagName.startsWith('uses-permission')) {
      continue;
    }
    if (attributes['tools:node'] === 'remove') {
      permissions.delete(attributes['android:name']);
    } else {
      permissions.add(attributes['android:name']);
    }
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
}
