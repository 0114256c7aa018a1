/** A store that sells to anyone, and restores only what was bought. */
export function localBilling({ bought = false } = {}) {
  let status = 'trial';
  return {
    getStatus: async () => status,
    purchase: async () => (status = 'active'),
    restore: async () => (status = bought ? 'active' : status),
  };
}
