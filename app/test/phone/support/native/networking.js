import { EventEmitter } from 'node:events';
import { runInThisContext } from 'node:vm';
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';
import { isAlive, phone } from '../phone';

/** Node's own, since Expo replaces the one that tests see. */
export const realFetch = runInThisContext('fetch');

const events = new EventEmitter().setMaxListeners(0);
/** By id, and ids start at 1. */
const requests = [null];

async function send(id, url, { body, responseType, timeout, ...request }) {
  const report = (event, ...values) => isAlive() && events.emit(event, [id, ...values]);
  const timer = timeout && setTimeout(() => requests[id].abort('timeout'), timeout);
  const needNetwork = () => {
    if (!phone.isOnline || !isAlive()) throw new Error('The Internet connection appears to be offline.');
  };
  try {
    needNetwork();
    const bytes = body?.base64 ? Buffer.from(body.base64, 'base64') : body?.string;
    const response = await realFetch(url, { ...request, body: bytes, signal: requests[id].signal });
    const received = Buffer.from(await response.arrayBuffer());
    needNetwork();
    report('didReceiveNetworkResponse', response.status, Object.fromEntries(response.headers), url);
    report('didReceiveNetworkData', received.toString(responseType === 'base64' ? 'base64' : 'utf8'));
    report('didCompleteNetworkResponse', null, false);
  } catch (error) {
    report('didCompleteNetworkResponse', String(error), error === 'timeout');
  } finally {
    clearTimeout(timer);
  }
}

/** What lies under React Native's XMLHttpRequest. */
export default {
  addListener(event, listener) {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  },
  sendRequest(method, _name, url, headers, data, responseType, _incremental, timeout, onCreated) {
    const id = requests.push(new AbortController()) - 1;
    onCreated(id);
    void send(id, url, { method, headers, body: convertRequestBody(data), responseType, timeout });
  },
  abortRequest: (id) => requests[id].abort(),
};
