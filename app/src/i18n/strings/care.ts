import type { Wordings } from './wording';

export const care = {} satisfies Wordings;
