export const MAX_PRICE_CENTS = 999_999;
export const MAX_KCAL = 3000;
export const MAX_ADD_ON_COUNT = 6;
export const MAX_SYRUP_PUMPS = 5;
export const MAX_RATING = 5;
export const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

// Lengths count code points.
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
export const MAX_CURRENCY_LENGTH = 4;
export const MAX_ALIAS_COUNT = 10;

export const MAX_IMPORT_BYTES = 64 * 1024 * 1024;
export const MAX_IMPORT_ENTRY_COUNT = 50_000;
