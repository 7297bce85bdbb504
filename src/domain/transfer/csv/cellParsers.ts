import { memoizeByText } from '../../memoize';
import type { DrinkType, Ice, MilkBase, Size, Sweetness } from '../../types';
import {
  parseIceCell,
  parseMilkCell,
  parseSizeCell,
  parseSweetnessCell,
  parseTypeCell,
  type ChoiceParser,
} from './choiceCell';
import { parseDateCell, type DateCellResult } from './dateCell';
import {
  parseKcalCell,
  parsePriceCell,
  parseQuantityCell,
  type NumberCellResult,
} from './numberCell';
import { parseAddOnsCell, parseSyrupCell, type AddOnsCell, type SyrupCell } from './optionCell';
import { parseTimeCell } from './timeCell';

type Parser<Value> = (cell: string) => Value;

export type CellParsers = {
  date: Parser<DateCellResult>;
  time: Parser<string | null>;
  type: ChoiceParser<DrinkType>;
  size: ChoiceParser<Size>;
  sweetness: ChoiceParser<Sweetness>;
  ice: ChoiceParser<Ice>;
  milk: ChoiceParser<MilkBase>;
  syrup: Record<DrinkType, Parser<SyrupCell>>;
  addons: Record<DrinkType, Parser<AddOnsCell>>;
  price: Parser<NumberCellResult>;
  kcal: Parser<NumberCellResult>;
  quantity: Parser<NumberCellResult>;
};

function memoizeForEachType<Value>(
  parse: (cell: string, type: DrinkType) => Value,
): Record<DrinkType, Parser<Value>> {
  const memoize = (type: DrinkType): Parser<Value> => memoizeByText(cell => parse(cell, type));
  return { milk_tea: memoize('milk_tea'), coffee: memoize('coffee'), other: memoize('other') };
}

/** The parsers for one file. A log repeats few distinct values, so each caches its results. */
export function createCellParsers(delimiter: string, maxYear: number): CellParsers {
  // Spreadsheets separate with semicolons where the comma is the decimal mark.
  const hasDecimalComma = delimiter === ';';
  return {
    date: memoizeByText(cell => parseDateCell(cell, maxYear)),
    time: memoizeByText(parseTimeCell),
    type: memoizeByText(parseTypeCell),
    size: memoizeByText(parseSizeCell),
    sweetness: memoizeByText(parseSweetnessCell),
    ice: memoizeByText(parseIceCell),
    milk: memoizeByText(parseMilkCell),
    syrup: memoizeForEachType(parseSyrupCell),
    addons: memoizeForEachType(parseAddOnsCell),
    price: memoizeByText(cell => parsePriceCell(cell, hasDecimalComma)),
    kcal: memoizeByText(cell => parseKcalCell(cell, hasDecimalComma)),
    quantity: memoizeByText(parseQuantityCell),
  };
}
