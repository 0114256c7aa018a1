import type { Wordings } from './wording';

export const phone = {} satisfies Wordings;
