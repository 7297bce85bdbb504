import { getDefaultServing, restrictServingToType, TYPICAL_SERVINGS } from '../../serving';
import type { Drink, DrinkType, Serving } from '../../types';
import type { ExportColumn } from '../types';
import type { CellParsers } from './cellParsers';
import type { ChoiceParser } from './choiceCell';
import type { RowReader } from './rowReader';

/** An unknown word, such as soy milk, does not cost the row: it is kept for the note. */
function readChoice<Code>(
  reader: RowReader,
  column: ExportColumn,
  parse: ChoiceParser<Code>,
  defaultCode: Code,
): Code {
  const cell = reader.getValue(column);
  const code = cell === '' ? null : parse(cell);
  if (code !== null) {
    return code;
  }
  reader.keepUnknownOption(column, cell);
  return reader.applyDefault(column, defaultCode);
}

/** An empty cell means "none", as in an export; only a missing column takes the default. */
function readOptions<Options>(
  reader: RowReader,
  column: 'syrup' | 'addons',
  parse: (cell: string) => Options & { unknownText: string },
  defaultOptions: Options,
): Options {
  if (!reader.hasColumn(column)) {
    return reader.applyDefault(column, defaultOptions);
  }
  const options = parse(reader.getValue(column));
  reader.keepUnknownOption(column, options.unknownText);
  return options;
}

export function readType(
  reader: RowReader,
  parsers: CellParsers,
  drink: Drink | undefined,
): DrinkType {
  return readChoice(reader, 'type', parsers.type, drink?.type ?? 'other');
}

/** `drink` is the known drink that supplies what the row leaves out. */
export function readServing(
  reader: RowReader,
  parsers: CellParsers,
  type: DrinkType,
  drink: Drink | undefined,
): Serving {
  const defaults = drink
    ? restrictServingToType(getDefaultServing(drink), type)
    : TYPICAL_SERVINGS[type];
  const size = readChoice(reader, 'size', parsers.size, defaults.size);
  const sweetness = readChoice(reader, 'sweetness', parsers.sweetness, defaults.sweetness);
  const ice = readChoice(reader, 'ice', parsers.ice, defaults.ice);
  const milkBase = readChoice(reader, 'milk', parsers.milk, defaults.milkBase);
  const { syrupId, syrupPumps } = readOptions<Pick<Serving, 'syrupId' | 'syrupPumps'>>(
    reader,
    'syrup',
    parsers.syrup[type],
    defaults,
  );
  const { addOnIds } = readOptions<Pick<Serving, 'addOnIds'>>(
    reader,
    'addons',
    parsers.addons[type],
    defaults,
  );
  return { size, sweetness, ice, milkBase, syrupId, syrupPumps, addOnIds };
}
