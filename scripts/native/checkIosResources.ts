import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'plist';

import {
  assertFileExists,
  listFiles,
  parseOpenStepPlist,
  readJson,
  readText,
  readXml,
} from './files';
import { IOS_APP_ICON } from './iconSpecs';
import { FONT_DIRECTORY, IOS_ASSET_DIRECTORY, IOS_SOURCE_DIRECTORY } from './paths';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

const ASSET_EXTENSIONS: Record<string, string> = { image: 'imageset', namedColor: 'colorset' };

type InfoPlist = {
  CFBundleLocalizations: string[];
  UIAppFonts: string[];
  UILaunchStoryboardName: string;
};

type PrivacyManifest = { NSPrivacyTracking: boolean; NSPrivacyCollectedDataTypes: object[] };

function readPlist<Value>(filename: string): Value {
  return parse(readText(`${IOS_SOURCE_DIRECTORY}/${filename}`)) as Value;
}

export function checkInfoPlist(): void {
  const info = readPlist<InfoPlist>('Info.plist');
  assertFileExists(
    `${IOS_SOURCE_DIRECTORY}/${info.UILaunchStoryboardName}.storyboard`,
    'Info.plist',
  );

  const fontFilenames = listFiles(FONT_DIRECTORY, '.ttf').map(filePath => path.basename(filePath));
  assert.deepEqual(new Set(info.UIAppFonts), new Set(fontFilenames));

  const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
  for (const language of info.CFBundleLocalizations) {
    const stringsPath = `${IOS_SOURCE_DIRECTORY}/${language}.lproj/InfoPlist.strings`;
    // A strings file is an OpenStep dictionary without its braces.
    const strings = parseOpenStepPlist<Record<string, string>>(`{${readText(stringsPath)}}`);
    for (const key of ['CFBundleDisplayName', ...usageKeys]) {
      assert.ok(strings[key], `${stringsPath} has no value for ${key}`);
    }
  }
}

export function checkPrivacyManifest(): void {
  const manifest = readPlist<PrivacyManifest>('PrivacyInfo.xcprivacy');
  assert.equal(manifest.NSPrivacyTracking, false, 'NSPrivacyTracking must be false');
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
}

export function checkAssetCatalog(): void {
  for (const contentsPath of listFiles(IOS_ASSET_DIRECTORY, 'Contents.json')) {
    const { images = [] } = readJson<{ images?: { filename: string }[] }>(contentsPath);
    for (const { filename } of images) {
      assertFileExists(`${path.dirname(contentsPath)}/${filename}`, contentsPath);
    }
  }

  const storyboardPath = `${IOS_SOURCE_DIRECTORY}/LaunchScreen.storyboard`;
  for (const { tagName, attributes } of readXml(storyboardPath)) {
    const extension = ASSET_EXTENSIONS[tagName];
    if (extension) {
      assertFileExists(`${IOS_ASSET_DIRECTORY}/${attributes.name}.${extension}`, storyboardPath);
    }
  }

  assert.equal(
    readFileSync(IOS_APP_ICON.outputPath)[PNG_COLOR_TYPE_OFFSET],
    PNG_COLOR_TYPE_RGB,
    `${IOS_APP_ICON.outputPath} must be RGB without an alpha channel`,
  );
}
