import { access } from './access';
import { common } from './common';
import { fields } from './fields';
import { refusals } from './refusals';
import { repairs } from './repairs';
import { slips } from './slips';
import { sync } from './sync';
import { trade } from './trade';

export const STRINGS = { ...access, ...common, ...fields, ...refusals, ...repairs, ...slips, ...sync, ...trade };
export type StringKey = keyof typeof STRINGS;
