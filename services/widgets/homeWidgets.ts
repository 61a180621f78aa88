import type { HomeWidgets } from './types';

/** The web has no widgets. Each phone has a twin of its own. */
export const homeWidgets: HomeWidgets = { prepare() {}, async show() {} };
