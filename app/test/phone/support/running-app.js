import { fork } from 'node:child_process';
import { once } from 'node:events';
import { realFetch } from './native/networking';
import { phone, resetPhone } from './phone';

const FRAME_MS = 25;
/** Counted in frames, not seconds: a cold run stands still while Jest transpiles. */
const MOST_FRAMES = 600;
const realTimers = { setTimeout, setInterval };
const timers = new Set();
/** The testing library, as loaded with the app that is now running. */
let library;

/** Ends the process as the system does: nothing more is stored, sent or drawn. */
function kill() {
  phone.processId++;
  library?.screen.unmount();
  library = undefined;
  for (const timer of timers) clearTimeout(timer);
  timers.clear();
}

/** Android takes the screens down when the user backs out of the app, and leaves the process running. */
export function tearDownScreens() {
  library.screen.unmount();
}

/** Starts the app in a new process, which knows only what the phone has stored. */
export function launch() {
  kill();
  jest.resetModules();
  globalThis.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
  library = require('@testing-library/react-native/pure');
  library.render(require('react').createElement(require('../../../App').default));
  // Expo installs its own as it loads. The app does not use it, but the tests' other devices do.
  globalThis.fetch = realFetch;
}

/** Gives each test of the file a new phone, and all of them one real server, in a process of its own. */
export function withPhoneAndServer({ dataOfRelease = '' } = {}) {
  const server = {};
  let child;
  beforeAll(async () => {
    Object.assign(globalThis, { fetch: realFetch, IS_REACT_ACT_ENVIRONMENT: false });
    for (const [name, start] of Object.entries(realTimers))
      globalThis[name] = (...args) => {
        const timer = start(...args);
        timers.add(timer);
        return timer;
      };
    phone.onReload = () => {
      kill();
      setTimeout(launch);
    };
    child = fork(require.resolve('./serve.mjs'), [dataOfRelease], { execArgv: ['--import', 'tsx'] });
    [server.url] = await once(child, 'message');
  });
  beforeEach(resetPhone);
  afterEach(kill);
  afterAll(() => child.disconnect());
  return server;
}

function textOnScreen() {
  const texts = library?.screen.queryAllByText(/[\p{L}\d]/u) ?? [];
  return texts.map(({ props }) => props.children).join(' | ');
}

const nextFrame = () => new Promise((resolve) => realTimers.setTimeout(resolve, FRAME_MS));

/** Tries until `check` stops throwing. Unlike the library's `waitFor`, it outlasts a reload. */
export async function eventually(check) {
  for (let frames = 1; ; frames++) {
    try {
      return await check();
    } catch (error) {
      if (frames === MOST_FRAMES) throw new Error(`${error.message}\nOn screen: ${textOnScreen()}`);
      await nextFrame();
    }
  }
}

function find(what, query) {
  return eventually(() => {
    const found = query(library.screen).at(-1);
    if (!found) throw new Error(`No ${what}`);
    return found;
  });
}

export const see = (words, role) =>
  find(`${role ?? 'text'} ${words}`, (screen) =>
    role ? screen.queryAllByRole(role, { name: words, disabled: false }) : screen.queryAllByText(words),
  );

/** Waits until React has no work left, since no finger is quicker than the effects of the screen that it taps. */
function reactIsIdle() {
  const scheduler = require('scheduler');
  return new Promise((resolve) => scheduler.unstable_scheduleCallback(scheduler.unstable_IdlePriority, resolve));
}

export async function tap(name, role = 'button') {
  await see(name, role);
  await reactIsIdle();
  const control = await see(name, role);
  library.fireEvent.press(control);
}

export async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    const inputs = (screen) => screen.queryAllByLabelText(label).filter(({ type }) => type === 'TextInput');
    const input = await find(`field ${label}`, inputs);
    library.fireEvent.changeText(input, text);
  }
}
