import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountInputs, checked, plainText, refuse, type Locale, type SessionReply } from '@repair-shop/core';
import { Mutex } from 'async-mutex';
import { create } from 'zustand';
import { defaultServerUrl, needsHttps } from '../device/host';
import { newId } from '../device/ids';
import { deviceLocale } from '../device/region';
import { secrets } from '../device/secrets';
import { storage } from '../device/storage';
import { Api, Server, type Tokens } from './sync/api';
import { parsedRow, scopePrefix, type Scope } from './sync/ports';
import { Replica } from './sync/replica';
import { ShopSync, type Notice } from './sync/shop-sync';

export const SESSION_KEY = 'session';
const TOKENS_KEY = 'tokens';
const DEVICE_KEY = 'device';
const START_AFTER_MS = 50;

/** What this device remembers whoever is signed in. */
interface Device {
  id: string;
  serverUrl: string;
  /** The language until a shop sets it. */
  locale: Locale;
  paper: 'roll' | 'a4';
  hideFigures: boolean;
}

interface Session {
  ready: boolean;
  device: Device;
  /** After a sign-in has expired, the shop stays here, stopped, so that its screens keep what was typed. */
  sync: ShopSync | null;
  /** Why the last session ended without being asked to. */
  ended: { reason: 'signed_out' | 'deactivated'; unsent: number } | null;
}

export const useSession = create<Session>(() => ({
  ready: false,
  device: { id: newId(), serverUrl: defaultServerUrl, locale: 'en', paper: 'roll', hideFigures: false },
  sync: null,
  ended: null,
}));

/** Conflicts and refusals that nobody has been shown yet. */
export const useNotices = create<{ unseen: Notice[] }>(() => ({ unseen: [] }));

/** Shops are opened and closed one at a time. */
const turns = new Mutex();

storage.watch((rows) => void useSession.getState().sync?.replica.reloadQueue(rows));

export async function remember(preferences: Partial<Device>): Promise<void> {
  const device = { ...useSession.getState().device, ...preferences };
  // Stored first, since a change of language reloads the app.
  await AsyncStorage.setItem(DEVICE_KEY, JSON.stringify(device)).catch(() => undefined);
  useSession.setState({ device });
}

function keepTokens({ token, refreshToken }: Tokens): Promise<void> {
  return secrets.set(TOKENS_KEY, JSON.stringify({ token, refreshToken }));
}

async function keptTokens(): Promise<Tokens | undefined> {
  return parsedRow<Tokens>(await secrets.get(TOKENS_KEY));
}

/** Gives the shop that is open already if it is this member's, with the new tokens. */
async function openShop(scope: Scope, tokens: Tokens, signedIn?: SessionReply): Promise<ShopSync | null> {
  const { sync: open, device } = useSession.getState();
  await open?.stop();
  if (open && scopePrefix(open.replica.options.scope) === scopePrefix(scope)) {
    open.api.tokens = tokens;
    open.resume();
    return open;
  }
  useNotices.setState({ unseen: [] });
  const replica = await Replica.open({ scope, deviceId: device.id, storage, secrets, signedIn });
  const api = new Api(
    new Server(scope.serverUrl),
    tokens,
    (renewed) => void keepTokens(renewed).catch(() => undefined),
  );
  const sync = new ShopSync(replica, api, (notice) =>
    useNotices.setState(({ unseen }) => ({ unseen: [...unseen, notice] })),
  );
  const hasShop = (): boolean => replica.store.getState().tables.shop.has(scope.shopId);
  // Without its cache the shop cannot be shown until the server answers, or the member signs in again.
  if (!hasShop()) await sync.pull().catch(() => undefined);
  if (!hasShop()) return null;
  replica.store.subscribe(({ paused }, before) => {
    if (paused !== before.paused && (paused === 'signed_out' || paused === 'deactivated'))
      void turns.runExclusive(() => endSession(sync, paused));
  });
  // Saved now, so that a restart before the first download still finds the shop.
  if (signedIn) await replica.save();
  // The cached screens are drawn first.
  setTimeout(() => sync.start(), START_AFTER_MS);
  return sync;
}

/** Takes the sign-in and the cache off the device. */
async function closeShop(sync: ShopSync): Promise<void> {
  await Promise.all([secrets.remove(TOKENS_KEY), sync.stop()]);
  await sync.replica.forget();
}

async function endSession(sync: ShopSync, reason: 'signed_out' | 'deactivated'): Promise<void> {
  const { waiting, refused, paused } = sync.replica.store.getState();
  if (useSession.getState().sync !== sync || paused !== reason) return;
  await closeShop(sync);
  useSession.setState({
    sync: reason === 'signed_out' ? sync : null,
    ended: { reason, unsent: waiting.length + refused.length },
  });
}

/** Opens whatever was signed in when the app last ran, or in another tab, with no call to the server. */
export function resumeSession(): Promise<void> {
  return turns.runExclusive(async () => {
    try {
      const [device, session, tokens] = await Promise.all([
        AsyncStorage.getItem(DEVICE_KEY),
        AsyncStorage.getItem(SESSION_KEY),
        keptTokens(),
      ]);
      await remember(parsedRow<Device>(device) ?? { locale: deviceLocale() });
      const scope = parsedRow<Scope>(session);
      await useSession.getState().sync?.stop();
      useSession.setState(scope && tokens ? { sync: await openShop(scope, tokens), ended: null } : { sync: null });
    } finally {
      useSession.setState({ ready: true });
    }
  });
}

function readServerUrl(typed: string): string {
  const address = plainText(typed).toLowerCase().replace(/\/+$/, '') || refuse('required', 'serverUrl');
  const url = address.includes('://') ? address : `https://${address}`;
  if (!/^https?:\/\/[^\s/]+(\/\S*)?$/.test(url)) refuse('invalid', 'serverUrl');
  return url.startsWith('http:') && needsHttps() ? refuse('needs_https', 'serverUrl') : url;
}

/** The row differs each time, which is what makes other tabs take up the new tokens. */
function announce(scope: Scope): Promise<void> {
  return AsyncStorage.setItem(SESSION_KEY, JSON.stringify({ ...scope, signIn: newId() }));
}

function enter(serverUrl: string, reply: SessionReply, firstWrite?: (sync: ShopSync) => Promise<void>): Promise<void> {
  return turns.runExclusive(async () => {
    const scope: Scope = { serverUrl, shopId: reply.shop.id, memberId: reply.member.id };
    await keepTokens(reply);
    await remember({ serverUrl });
    const sync = await openShop(scope, reply, reply);
    await announce(scope);
    if (sync) await firstWrite?.(sync);
    useSession.setState({ sync, ended: null });
  });
}

export async function signIn(typedUrl: string, input: { email: string; password: string }): Promise<void> {
  const data = checked(accountInputs.signIn, input);
  const server = new Server(readServerUrl(typedUrl));
  await enter(server.url, await server.call({ method: 'POST', url: '/auth/signin', data, expect: 'token' }));
}

/** With the same `key`, a repeat after a lost reply finds the account that was made. */
export async function signUp(
  typedUrl: string,
  input: { email: string; password: string; name: string; inviteCode: string },
  key: string,
): Promise<void> {
  const data = checked(accountInputs.signUp, input);
  const server = new Server(readServerUrl(typedUrl));
  const headers = { 'Idempotency-Key': key };
  const reply = await server.call<SessionReply>({
    method: 'POST',
    url: '/auth/signup',
    data,
    headers,
    expect: 'token',
  });
  const { locale } = useSession.getState().device;
  await enter(server.url, reply, async ({ replica }) => {
    if (!data.inviteCode && locale !== 'en')
      await replica.submit({ action: 'editShop', input: { locale }, key: newId() });
  });
}

/** Gives up a shop that was never used, with whatever was queued for it, and opens the one that the invite is to. */
export async function joinShop(sync: ShopSync, inviteCode: string): Promise<void> {
  const { api, replica } = sync;
  const data = checked(accountInputs.join, { inviteCode });
  // Joining ends this sign-in, which must not be taken for its expiry.
  await sync.stop();
  const reply = await api
    .call<SessionReply>({ method: 'POST', url: '/auth/join', data, expect: 'token', once: true })
    .catch((error: unknown) => {
      sync.resume();
      throw error;
    });
  for (const { key } of replica.writes) await replica.discard(key);
  await closeShop(sync);
  await enter(api.server.url, reply);
}

export async function changePassword(sync: ShopSync, input: { password: string; newPassword: string }): Promise<void> {
  const { api, replica } = sync;
  const data = checked(accountInputs.changePassword, input);
  // The old tokens end before the new ones arrive, so an expiry that is seen meanwhile waits its turn and comes to nothing.
  await turns.runExclusive(async () => {
    const reply = await api.call<SessionReply>({
      method: 'POST',
      url: '/auth/password',
      data,
      expect: 'token',
      once: true,
    });
    await keepTokens(reply);
    await openShop(replica.options.scope, reply);
    await announce(replica.options.scope);
  });
}

/** Unsent writes stay on the device for this member's next sign-in. */
export async function signOut(sync: ShopSync): Promise<void> {
  const { server, tokens } = sync.api;
  await turns.runExclusive(async () => {
    if (useSession.getState().sync !== sync) return;
    await AsyncStorage.removeItem(SESSION_KEY);
    await closeShop(sync);
    useSession.setState({ sync: null, ended: null });
  });
  server
    .call({ method: 'POST', url: '/auth/signout', data: { refreshToken: tokens.refreshToken }, expect: 'ok' })
    .catch(() => undefined);
}
