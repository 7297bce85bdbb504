import { readFileSync } from 'node:fs';
import path from 'node:path';

import paragraphs from '../../src/assets/fontLicense.json';

/** Leaves out the lines of hyphens that frame the title in OFL.txt. */
function listWords(text) {
  return text.split(/\s+/).filter(word => !/^(-{3,})?$/.test(word));
}

test('the license in About has the same words as the one that ships with the fonts', () => {
  const licenseText = readFileSync(path.join(__dirname, '../../src/assets/fonts/OFL.txt'), 'utf8');
  expect(listWords(paragraphs.join(' '))).toEqual(listWords(licenseText));
});
