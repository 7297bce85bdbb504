import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseOpenStep } from '@bacons/xcode/json';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

export type XmlElement = { tagName: string; attributes: Record<string, string>; text: string };

type XmlNode = Record<string, XmlNode[]> & { ':@'?: Record<string, string>; '#text'?: string };

const xmlParser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  ignoreDeclaration: true,
  attributeNamePrefix: '',
  parseTagValue: false,
});

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

export function readJson<Value>(filePath: string): Value {
  return JSON.parse(readText(filePath));
}

/** Parses the property list syntax of project.pbxproj and of strings files. */
export function parseOpenStepPlist<Value>(text: string): Value {
  return parseOpenStep(text) as Value;
}

/** Returns the paths below `directory`, at any depth, that end in `suffix`. */
export function listFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => name.endsWith(suffix))
    .map(name => path.join(directory, name));
}

export function assertFileExists(filePath: string, referrer: string): void {
  assert.ok(existsSync(filePath), `${referrer} refers to the missing file ${filePath}`);
}

function flattenNodes(nodes: XmlNode[]): XmlElement[] {
  return nodes.flatMap(({ ':@': attributes = {}, '#text': _text, ...childrenByTagName }) =>
    Object.entries(childrenByTagName).flatMap(([tagName, children]) => [
      { tagName, attributes, text: children[0]?.['#text'] ?? '' },
      ...flattenNodes(children),
    ]),
  );
}

/** Returns every element in document order. Throws if `xml` is not well-formed. */
export function parseXml(xml: string, sourceName: string): XmlElement[] {
  const result = XMLValidator.validate(xml);
  if (result !== true) {
    throw new Error(`${sourceName}:${result.err.line}: ${result.err.msg}`);
  }
  return flattenNodes(xmlParser.parse(xml));
}

export function readXml(filePath: string): XmlElement[] {
  return parseXml(readText(filePath), filePath);
}
