import { common } from './common';
import { data } from './data';
import { logging } from './logging';
import { review } from './review';
import { settings } from './settings';

export const en = { ...common, ...logging, ...review, ...settings, ...data };
