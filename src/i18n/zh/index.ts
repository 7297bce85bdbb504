import type { en } from '../en';
import { common } from './common';
import { data } from './data';
import { logging } from './logging';
import { review } from './review';
import { settings } from './settings';

/** Chinese has one plural form, so it omits the `_one` keys. */
type ChineseResources<Resources> = {
  [
    Key in keyof Resources as Key extends `${string}_one` ? never : Key
  ]: Resources[Key] extends string ? string : ChineseResources<Resources[Key]>;
};

export const zh: ChineseResources<typeof en> = {
  ...common,
  ...logging,
  ...review,
  ...settings,
  ...data,
};
