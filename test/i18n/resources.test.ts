import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from '../../src/i18n/en';
import { zh } from '../../src/i18n/zh';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PLURAL_SUFFIX = /_(one|other)$/;

function listTexts(resources, prefix = '') {
  return Object.entries(resources).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listTexts(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

/** The app's source, without the resources themselves. */
function readSourceText() {
  return readdirSync(path.join(ROOT_DIRECTORY, 'src'), { recursive: true })
    .filter(file => /\.tsx?$/.test(file) && !/^i18n[\\/](en|zh)[\\/]/.test(file))
    .map(file => path.join('src', file))
    .concat('App.tsx')
    .map(file => readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8'))
    .join('\n');
}

const ENGLISH = new Map(listTexts(en));
const CHINESE = new Map(listTexts(zh));

test('Chinese has every English key except the singular forms, and no other', () => {
  expect([...CHINESE.keys()].sort()).toEqual(
    [...ENGLISH.keys()].filter(key => !key.endsWith('_one')).sort(),
  );
});

test('no text is empty', () => {
  expect([...ENGLISH, ...CHINESE].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('both languages use the same placeholders', () => {
  const listAllPlaceholders = texts =>
    [...CHINESE.keys()].map(key => [key, listPlaceholders(texts.get(key))]);
  expect(listAllPlaceholders(CHINESE)).toEqual(listAllPlaceholders(ENGLISH));
});

test('no Chinese text is a copy of English words', () => {
  const hasWords = text => /[a-z]{2}/i.test(text.replace(/{{.*?}}/g, ''));
  expect([...CHINESE].filter(([key, text]) => text === ENGLISH.get(key) && hasWords(text))).toEqual(
    [],
  );
});

test('every English plural has both forms', () => {
  const listStems = suffix =>
    [...ENGLISH.keys()]
      .filter(key => key.endsWith(suffix))
      .map(key => key.replace(PLURAL_SUFFIX, ''));
  expect(listStems('_one').sort()).toEqual(listStems('_other').sort());
});

test('every key is used', () => {
  const source = readSourceText();
  const isQuoted = text => source.includes(`'${text}'`) || source.includes(`"${text}"`);
  // A template such as `goals.${kind}.name` uses the keys whose variable parts are quoted somewhere.
  const templatePatterns = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(([, template]) => {
    const fixedParts = template.split(/\$\{.*?\}/).map(part => part.replace(/\W/g, '\\$&'));
    return new RegExp(`^${fixedParts.join('(\\w+)')}$`);
  });
  const isUsed = key =>
    isQuoted(key) || templatePatterns.some(pattern => pattern.exec(key)?.slice(1).every(isQuoted));
  expect([...ENGLISH.keys()].filter(key => !isUsed(key.replace(PLURAL_SUFFIX, '')))).toEqual([]);
});
