import { getTimeOfDay } from '../dates';
import { formatDecimalCents } from '../numbers';
import { findOption } from '../options';
import { replaceLoneSurrogates } from '../text';
import type { EntriesByMonth, Entry, Language } from '../types';
import { listEntriesOldestFirst } from './chronology';
import {
  ADD_ON_SEPARATOR,
  BYTE_ORDER_MARK,
  EXPORT_HEADER,
  formatRows,
  ROW_SEPARATOR,
} from './csv/format';
import { mapChunks } from './progress';
import { EXPORT_COLUMNS, type ExportColumn, type ProgressCallback } from './types';

function formatCells(entry: Entry, language: Language): string[] {
  // An option that a later version wrote has no label here; its id keeps it in the file.
  const getLabel = (id: string): string => findOption(id)?.label[language] ?? id;
  const cells: Record<ExportColumn, string> = {
    date: entry.dateKey,
    time: getTimeOfDay(entry.consumedAt),
    type: entry.type,
    brand: entry.brand,
    name: entry.name,
    size: entry.size,
    sweetness: entry.sweetness,
    ice: entry.ice,
    milk: entry.milkBase,
    syrup: entry.syrupId === null ? '' : `${getLabel(entry.syrupId)} x${entry.syrupPumps}`,
    addons: entry.addOnIds.map(getLabel).join(ADD_ON_SEPARATOR),
    price: formatDecimalCents(entry.priceCents),
    kcal: String(entry.kcal),
    note: entry.note,
  };
  return EXPORT_COLUMNS.map(column => cells[column]);
}

/** `language` is that of the syrup and add-on labels. */
export async function createCsv(
  entriesByMonth: EntriesByMonth,
  language: Language,
  onProgress: ProgressCallback,
): Promise<string> {
  const chunks = await mapChunks(
    listEntriesOldestFirst(entriesByMonth),
    entries =>
      replaceLoneSurrogates(formatRows(entries.map(entry => formatCells(entry, language)))),
    onProgress,
  );
  return BYTE_ORDER_MARK + [EXPORT_HEADER, ...chunks, ''].join(ROW_SEPARATOR);
}
