import { MAX_ALIAS_COUNT, MAX_CURRENCY_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits';
import type { NumberError } from './numbers';
import { createInvalid, createValid, type Result } from './result';
import { countCodePoints } from './text';

export type TextError = 'required' | 'too_long' | 'too_many';
export type FieldError = NumberError | TextError | 'future_date';

const ALIAS_SEPARATOR = /[,，、;；\n]/;

function parseRequiredText(text: string, maxLength: number): Result<string, TextError> {
  const value = text.trim();
  if (value === '') {
    return createInvalid('required');
  }
  return countCodePoints(value) > maxLength ? createInvalid('too_long') : createValid(value);
}

/** For the name and the brand of a drink. */
export function parseName(text: string): Result<string, TextError> {
  return parseRequiredText(text, MAX_NAME_LENGTH);
}

export function parseNote(text: string): Result<string, TextError> {
  return countCodePoints(text) > MAX_NOTE_LENGTH ? createInvalid('too_long') : createValid(text);
}

export function parseAliases(text: string): Result<string[], TextError> {
  const aliases = [...new Set(text.split(ALIAS_SEPARATOR).map(alias => alias.trim()))].filter(
    alias => alias !== '',
  );
  if (aliases.length > MAX_ALIAS_COUNT) {
    return createInvalid('too_many');
  }
  return aliases.every(alias => parseName(alias).isValid)
    ? createValid(aliases)
    : createInvalid('too_long');
}

/** Normalizes the width, so that the ￥ of Chinese keyboards is the yuan symbol. */
export function parseCurrencySymbol(text: string): Result<string, TextError> {
  return parseRequiredText(text.normalize('NFKC'), MAX_CURRENCY_LENGTH);
}
