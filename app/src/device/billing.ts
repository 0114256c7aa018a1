import type { PlanStatus } from '@repair-shop/core';

/** The app stores' billing. Null means that the store has no answer. The server's plan always has the last word. */
export interface Billing {
  getStatus(): Promise<PlanStatus | null>;
  purchase(): Promise<PlanStatus | null>;
  restore(): Promise<PlanStatus | null>;
}

const notConnected = async (): Promise<null> => null;

/** Store billing needs native code that this build does not have, so whoever runs the server activates a shop. */
export const billing: Billing = { getStatus: notConnected, purchase: notConnected, restore: notConnected };
