import type * as phone from './host';

export const asksForServer: boolean = false;
export const defaultServerUrl: string = location.origin;
export const needsHttps: typeof phone.needsHttps = () => false;

export const watchHost: typeof phone.watchHost = ({ onReturn, onStoredElsewhere }) => {
  const stop = new AbortController();
  const { signal } = stop;
  addEventListener('online', onReturn, { signal });
  addEventListener('focus', onReturn, { signal });
  addEventListener('storage', ({ key }) => onStoredElsewhere(key ?? ''), { signal });
  return () => stop.abort();
};
