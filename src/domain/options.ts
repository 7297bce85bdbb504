import optionRecords from '../assets/catalog/options.json';
import type { ToppingShape } from './artwork';
import type { DrinkType, LocalizedText } from './types';

export type OptionKind = 'addon' | 'syrup';

/** An add-on or a syrup. */
export type Option = {
  id: string;
  kind: OptionKind;
  appliesTo: 'milk_tea' | 'coffee' | 'both';
  label: LocalizedText;
  /** Other spellings that the CSV import accepts. */
  aliases: string[];
  /** For one portion of an add-on, or one pump of a syrup. */
  kcal: number;
  addedPriceCents: number;
  shape: ToppingShape | null;
};

export const OPTIONS = optionRecords as readonly Option[];

const OPTIONS_BY_ID = new Map(OPTIONS.map(option => [option.id, option]));

export function findOption(id: string | null): Option | undefined {
  return id === null ? undefined : OPTIONS_BY_ID.get(id);
}

export function isOptionAllowed(option: Option | undefined, type: DrinkType): boolean {
  return option?.appliesTo === 'both' || option?.appliesTo === type;
}

export function listOptions(kind: OptionKind, type: DrinkType): Option[] {
  return OPTIONS.filter(option => option.kind === kind && isOptionAllowed(option, type));
}
