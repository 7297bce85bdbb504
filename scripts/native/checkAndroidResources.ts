import assert from 'node:assert/strict';
import path from 'node:path';

import { assertFileExists, listFiles, readXml } from './files';
import { ANDROID_RESOURCE_DIRECTORY, ANDROID_SOURCE_DIRECTORY, FONT_DIRECTORY } from './paths';

// Excludes platform resources (@android:) and AppCompat's (abc_).
const APP_RESOURCE_REFERENCE = /^@\w+\/(?!abc_)/;

function getFileReferences(filePath: string): string[] {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') {
    return [`@${type}/${path.parse(filePath).name}`];
  }
  return readXml(filePath).map(({ tagName, attributes }) => `@${tagName}/${attributes.name}`);
}

/** Returns a reference such as `@color/primary` for each resource that the app defines. */
function listDefinedReferences(): Set<string> {
  const filePaths = ['.xml', '.png'].flatMap(suffix =>
    listFiles(ANDROID_RESOURCE_DIRECTORY, suffix),
  );
  // The same renaming as the copyFonts task in app/build.gradle.
  const fontReferences = listFiles(FONT_DIRECTORY, '.ttf').map(
    filePath => `@font/${path.parse(filePath).name.toLowerCase().replaceAll('-', '_')}`,
  );
  return new Set([...filePaths.flatMap(getFileReferences), ...fontReferences]);
}

export function checkAndroidResources(): void {
  const definedReferences = listDefinedReferences();
  for (const filePath of listFiles(ANDROID_SOURCE_DIRECTORY, '.xml')) {
    const values = readXml(filePath).flatMap(({ attributes, text }) => [
      ...Object.values(attributes),
      text,
    ]);
    for (const reference of values.filter(value => APP_RESOURCE_REFERENCE.test(value))) {
      assert.ok(definedReferences.has(reference), `${filePath} refers to the missing ${reference}`);
    }
  }

  const manifestPath = `${ANDROID_SOURCE_DIRECTORY}/main/AndroidManifest.xml`;
  for (const { attributes } of readXml(manifestPath)) {
    const className = attributes['android:name'];
    if (className?.startsWith('.')) {
      const sourcePath = `${ANDROID_SOURCE_DIRECTORY}/main/java/app/cupful/${className.slice(1)}.kt`;
      assertFileExists(sourcePath, manifestPath);
    }
  }
}
