import { access } from './access';
import { actions } from './actions';
import { care } from './care';
import { common } from './common';
import { doubts } from './doubts';
import { fields } from './fields';
import { refusals } from './refusals';
import { repairs } from './repairs';
import { slips } from './slips';
import { sync } from './sync';
import { trade } from './trade';

export const STRINGS = {
  ...access,
  ...actions,
  ...care,
  ...common,
  ...doubts,
  ...fields,
  ...refusals,
  ...repairs,
  ...slips,
  ...sync,
  ...trade,
};
export type StringKey = keyof typeof STRINGS;
