import assert from 'node:assert/strict';
import path from 'node:path';

import {
  assertFileExists,
  listFiles,
  parseOpenStepPlist,
  readJson,
  readText,
  readXml,
} from './files';
import { FONT_DIRECTORY, IOS_SOURCE_DIRECTORY } from './paths';

const PROJECT_DIRECTORY = 'ios/Cupful.xcodeproj';
const PROJECT_PATH = `${PROJECT_DIRECTORY}/project.pbxproj`;
const OBJECT_ID = /\b[0-9A-F]{24}\b/g;

type ProjectObject = {
  path?: string;
  sourceTree?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  mainGroup?: string;
  buildSettings?: Record<string, string>;
};

type ProjectObjects = Record<string, ProjectObject>;

type Project = { objects: ProjectObjects; rootObject: string };

/** Returns the files in the group tree below `id`, except build products and CocoaPods' files. */
function listProjectFiles(
  objects: ProjectObjects,
  id: string,
  parentDirectory: string,
  ancestorIds: string[] = [],
): { filePath: string; ids: string[] }[] {
  const { path: relativePath = '', sourceTree, children } = objects[id] ?? {};
  if (sourceTree !== '<group>' || relativePath === 'Pods') {
    return [];
  }
  const filePath = path.join(parentDirectory, relativePath);
  const ids = [...ancestorIds, id];
  return children
    ? children.flatMap(childId => listProjectFiles(objects, childId, filePath, ids))
    : [{ filePath, ids }];
}

function checkObjectIds(objects: ProjectObjects): void {
  const schemePaths = listFiles(`${PROJECT_DIRECTORY}/xcshareddata`, '.xcscheme');
  const references = JSON.stringify([objects, schemePaths.map(readXml)]);
  for (const id of references.match(OBJECT_ID) ?? []) {
    assert.ok(id in objects, `${PROJECT_DIRECTORY} refers to the undefined object ${id}`);
  }
}

function checkFiles(objects: ProjectObjects, mainGroupId: string): void {
  const projectFiles = listProjectFiles(objects, mainGroupId, 'ios');
  projectFiles.forEach(({ filePath }) => assertFileExists(filePath, PROJECT_PATH));

  // A build phase lists a localized file by its variant group, which is one of its ancestors.
  const builtIds = Object.values(objects)
    .flatMap(object => object.files ?? [])
    .map(buildFileId => objects[buildFileId]?.fileRef);
  const builtPaths = projectFiles
    .filter(({ ids }) => ids.some(id => builtIds.includes(id)))
    .map(({ filePath }) => filePath);
  const expectedPaths = [
    ...listFiles(FONT_DIRECTORY, '.ttf'),
    ...['.swift', '.strings', '.storyboard', '.xcassets', '.xcprivacy'].flatMap(suffix =>
      listFiles(IOS_SOURCE_DIRECTORY, suffix),
    ),
  ];
  assert.deepEqual(builtPaths.sort(), expectedPaths.sort());
}

/** Gradle reads the version from package.json; Xcode holds a copy for each configuration. */
function checkVersion(objects: ProjectObjects): void {
  const { version } = readJson<{ version: string }>('package.json');
  assert.match(version, /^\d+\.\d{1,3}\.\d{1,3}$/, `version ${version} gives no valid versionCode`);
  const xcodeVersions = Object.values(objects).flatMap(
    object => object.buildSettings?.MARKETING_VERSION ?? [],
  );
  assert.deepEqual(
    xcodeVersions,
    [version, version],
    `MARKETING_VERSION is ${xcodeVersions.join(' and ')}; package.json has ${version}`,
  );
}

export function checkXcodeProject(): void {
  const { objects, rootObject } = parseOpenStepPlist<Project>(readText(PROJECT_PATH));
  checkObjectIds(objects);
  checkFiles(objects, objects[rootObject]?.mainGroup ?? '');
  checkVersion(objects);
}
