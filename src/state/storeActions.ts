import { createAction } from '@reduxjs/toolkit';

import type { StoreContents } from '../services/store/types';

/** All keys were read: the payload replaces the stored data in state. */
export const contentsLoaded = createAction<StoreContents>('store/contentsLoaded');

/** A write resolved: the payload replaces only the keys that it wrote. */
export const contentsWritten = createAction<StoreContents>('store/contentsWritten');
