// Keeps the app's files in the browser, and moves to a new release only as the app starts.

const OPEN_TABS = 'open tabs';
const STORED_AGAIN = 'script stored again';
const TRIED = 'tried to take up a release';
const TAKE_UP_MS = 3000;
const CHECK_EVERY_MS = 60 * 60 * 1000;

let isInUse = false;
for (const event of ['pointerdown', 'keydown', 'input'])
  addEventListener(event, () => (isInUse = true), { capture: true, once: true });

/** A request that reaches the old worker as it stops wakes it again, and Chromium then puts the new one off. */
function silencePage() {
  const policy = { httpEquiv: 'Content-Security-Policy', content: "default-src 'none'" };
  document.head.append(Object.assign(document.createElement('meta'), policy));
  document.body.hidden = true;
}

/** Another tab may hold an open form, and still needs its own release's files. */
async function takeUpNewRelease(isOnlyTab) {
  const { waiting } = (await navigator.serviceWorker.getRegistration()) ?? {};
  if (sessionStorage.getItem(TRIED)) return sessionStorage.removeItem(TRIED);
  if (!waiting || !isOnlyTab || isInUse) return;
  sessionStorage.setItem(TRIED, 'yes');
  silencePage();
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  // If the new release does not come, the old one starts.
  setTimeout(() => location.reload(), TAKE_UP_MS);
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

/**
 * Chromium compiles all of a script that is stored while a worker installs, and loads all of that at each start.
 * Of one that is stored again afterwards, it keeps only the code that a start uses.
 */
async function storeScriptAgain() {
  const { src } = document.querySelector('script[defer]');
  if (localStorage.getItem(STORED_AGAIN) === src) return;
  await navigator.serviceWorker.ready;
  for (const name of await caches.keys()) {
    const cache = await caches.open(name);
    const script = await cache.match(src);
    if (script) await cache.put(src, script).then(() => localStorage.setItem(STORED_AGAIN, src));
  }
}

async function keepOffline() {
  const loaded = new Promise((resolve) => addEventListener('load', resolve));
  await navigator.locks.request(OPEN_TABS, { ifAvailable: true }, (lock) => takeUpNewRelease(lock !== null));
  void navigator.locks.request(OPEN_TABS, { mode: 'shared' }, () => new Promise(() => undefined));
  await loaded;
  // These fail while the server is away, and the next try makes up for it.
  const install = () => navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
  const fetchNewRelease = async () => (await install())?.update().catch(() => undefined);
  await install();
  addEventListener('focus', fetchNewRelease);
  setInterval(fetchNewRelease, CHECK_EVERY_MS);
  await storeScriptAgain().catch(() => undefined);
}

// Browsers have service workers only on https and localhost.
if (navigator.serviceWorker) void keepOffline();
