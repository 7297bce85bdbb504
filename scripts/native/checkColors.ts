import assert from 'node:assert/strict';

import { COLORS, type ColorRole, type ColorScheme } from '../../src/theme/colors';
import { readJson, readXml } from './files';
import { ANDROID_RESOURCE_DIRECTORY, IOS_ASSET_DIRECTORY } from './paths';

const ANDROID_DIRECTORIES: [ColorScheme, string][] = [
  ['light', 'values'],
  ['dark', 'values-night'],
];

const ANDROID_ROLES: Record<string, ColorRole> = {
  background: 'background',
  surface: 'surface',
  primary: 'primary',
  on_surface_variant: 'onSurfaceVariant',
  ic_launcher_background: 'primaryContainer',
};

const IOS_ROLES: Record<string, ColorRole> = { Background: 'background', AccentColor: 'primary' };

type ColorSet = {
  colors: {
    appearances?: object[];
    color: { components: Record<'red' | 'green' | 'blue', string> };
  }[];
};

function assertThemeColor(
  actual: string,
  scheme: ColorScheme,
  role: ColorRole,
  filePath: string,
): void {
  const expected = COLORS[scheme][role];
  assert.equal(
    actual,
    expected,
    `${filePath} has ${actual} for ${scheme} ${role}, not ${expected}`,
  );
}

/** Compares the colors that the native projects repeat with src/theme/colors.ts. */
export function checkColors(): void {
  for (const [scheme, directory] of ANDROID_DIRECTORIES) {
    const filePath = `${ANDROID_RESOURCE_DIRECTORY}/${directory}/colors.xml`;
    for (const { attributes, text } of readXml(filePath)) {
      const role = ANDROID_ROLES[attributes.name ?? ''];
      if (role) {
        assertThemeColor(text, scheme, role, filePath);
      }
    }
  }
  for (const [name, role] of Object.entries(IOS_ROLES)) {
    const filePath = `${IOS_ASSET_DIRECTORY}/${name}.colorset/Contents.json`;
    for (const { appearances, color } of readJson<ColorSet>(filePath).colors) {
      const { red, green, blue } = color.components;
      const hexColor = `#${red}${green}${blue}`.replaceAll('0x', '');
      assertThemeColor(hexColor, appearances ? 'dark' : 'light', role, filePath);
    }
  }
}
