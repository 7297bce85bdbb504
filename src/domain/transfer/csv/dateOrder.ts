import { createInvalid, createValid, type Result } from '../../result';
import type { DateKey } from '../../types';
import { visitItems } from '../progress';
import type { DateOrder, ProgressCallback } from '../types';
import type { DateCellResult } from './dateCell';

type Ambiguity = { exampleText: string; dayFirstKey: DateKey; monthFirstKey: DateKey };

/**
 * Dates such as 30/12/2026 prove the order of a file, unless others prove the opposite. The order
 * is undefined when no date needs one. Without proof, the first date that needs it is the error.
 */
export async function inferDateOrder(
  dateTexts: string[],
  parseDate: (text: string) => DateCellResult,
  onProgress: ProgressCallback,
): Promise<Result<DateOrder | undefined, Ambiguity>> {
  const provenOrders = new Set<DateOrder>();
  let ambiguity: Ambiguity | undefined;
  const inspectDate = (text: string): void => {
    const date = parseDate(text);
    if (!date.isValid) {
      return;
    }
    const { day_first: dayFirstKey, month_first: monthFirstKey } = date.value.keys;
    if (dayFirstKey === null || monthFirstKey === null) {
      provenOrders.add(dayFirstKey ? 'day_first' : 'month_first');
    } else if (dayFirstKey !== monthFirstKey) {
      ambiguity ??= { exampleText: text, dayFirstKey, monthFirstKey };
    }
  };
  await visitItems(dateTexts, inspectDate, onProgress);
  if (provenOrders.size === 1) {
    return createValid([...provenOrders][0]);
  }
  return ambiguity ? createInvalid(ambiguity) : createValid(undefined);
}
