import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountInputs, checked, plainText, refuse, type Locale, type SessionReply } from '@repair-shop/core';
import { create } from 'zustand';
import { defaultServerUrl } from '../device/host';
import { newId } from '../device/ids';
import { deviceLocale } from '../device/region';
import { secrets } from '../device/secrets';
import { Api, Server, type Tokens } from './sync/api';
import type { Scope } from './sync/ports';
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
  sync: ShopSync | null;
  /** Why the last session ended without being asked to. */
  ended: { reason: 'signed_out' | 'deactivated'; unsent: number } | null;
}

export const useSession = create<Session>(() => ({
  ready: false,
  device: { id: newId(), serverUrl: defaultServerUrl, locale: deviceLocale(), paper: 'roll', hideFigures: false },
  sync: null,
  ended: null,
}));

/** Conflicts and refusals that nobody has been shown yet. */
export const useNotices = create<{ unseen: Notice[] }>(() => ({ unseen: [] }));

export async function remember(preferences: Partial<Device>): Promise<void> {
  const device = { ...useSession.getState().device, ...preferences };
  // Stored first, since a change of language reloads the app.
  await AsyncStorage.setItem(DEVICE_KEY, JSON.stringify(device)).catch(() => undefined);
  useSession.setState({ device });
}

function keepTokens({ token, refreshToken }: Tokens): Promise<void> {
  return secrets.set(TOKENS_KEY, JSON.stringify({ token, refreshToken }));
}

async function openShop(scope: Scope, tokens: Tokens, signedIn?: SessionReply): Promise<ShopSync | null> {
  const replica = await Replica.open({
    scope,
    deviceId: useSession.getState().device.id,
    storage: AsyncStorage,
    secrets,
    signedIn,
  });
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
  const unsubscribe = replica.store.subscribe(({ paused, waiting, refused }) => {
    if (paused !== 'signed_out' && paused !== 'deactivated') return;
    unsubscribe();
    void closeShop(sync, { reason: paused, unsent: waiting.length + refused.length });
  });
  // Saved now, so that a restart before the first download still finds the shop.
  if (signedIn) await replica.save();
  // The cached screens are drawn first.
  setTimeout(() => sync.start(), START_AFTER_MS);
  return sync;
}

async function closeShop(sync: ShopSync, ended: Session['ended']): Promise<void> {
  if (useSession.getState().sync !== sync) return;
  await Promise.all([AsyncStorage.removeItem(SESSION_KEY), secrets.remove(TOKENS_KEY), sync.stop()]);
  await sync.replica.forget();
  useNotices.setState({ unseen: [] });
  useSession.setState({ sync: null, ended });
}

/** Opens whatever was signed in when the app last ran, with no call to the server. */
export async function resumeSession(): Promise<void> {
  await useSession.getState().sync?.stop();
  try {
    const [device, scope, tokens] = await Promise.all([
      AsyncStorage.getItem(DEVICE_KEY),
      AsyncStorage.getItem(SESSION_KEY),
      secrets.get(TOKENS_KEY),
    ]);
    await remember(JSON.parse(device ?? '{}') as Partial<Device>);
    useSession.setState({
      sync: scope && tokens ? await openShop(JSON.parse(scope) as Scope, JSON.parse(tokens) as Tokens) : null,
    });
  } finally {
    useSession.setState({ ready: true });
  }
}

function readServerUrl(typed: string): string {
  const address = plainText(typed).toLowerCase().replace(/\/+$/, '') || refuse('required', 'serverUrl');
  const url = address.includes('://') ? address : `https://${address}`;
  return /^https?:\/\/[^\s/]+(\/\S*)?$/.test(url) ? url : refuse('invalid', 'serverUrl');
}

async function enter(typedUrl: string, url: string, data: object, key?: string): Promise<ShopSync | null> {
  const serverUrl = readServerUrl(typedUrl);
  const reply = await new Server(serverUrl).call<SessionReply>({
    method: 'POST',
    url,
    data,
    headers: { 'Idempotency-Key': key },
    expect: 'token',
  });
  const scope: Scope = { serverUrl, shopId: reply.shop.id, memberId: reply.member.id };
  await keepTokens(reply);
  await remember({ serverUrl });
  const sync = await openShop(scope, reply, reply);
  await AsyncStorage.setItem(SESSION_KEY, JSON.stringify(scope));
  return sync;
}

export async function signIn(serverUrl: string, input: { email: string; password: string }): Promise<void> {
  useSession.setState({
    sync: await enter(serverUrl, '/auth/signin', checked(accountInputs.signIn, input)),
    ended: null,
  });
}

/** With the same `key`, a repeat after a lost reply finds the account that was made. */
export async function signUp(
  serverUrl: string,
  input: { email: string; password: string; name: string; inviteCode: string },
  key: string,
): Promise<void> {
  const clean = checked(accountInputs.signUp, input);
  const sync = await enter(serverUrl, '/auth/signup', clean, key);
  const { locale } = useSession.getState().device;
  if (!clean.inviteCode && locale !== 'en')
    await sync?.replica.submit({ action: 'editShop', input: { locale }, key: newId() });
  useSession.setState({ sync, ended: null });
}

export async function changePassword(
  { api }: ShopSync,
  input: { password: string; newPassword: string },
): Promise<void> {
  const data = checked(accountInputs.changePassword, input);
  const { token, refreshToken } = await api.call<SessionReply>({
    method: 'POST',
    url: '/auth/password',
    data,
    expect: 'token',
    once: true,
  });
  api.tokens = { token, refreshToken };
  await keepTokens(api.tokens);
}

/** Unsent writes stay on the device for this member's next sign-in. */
export async function signOut(sync: ShopSync): Promise<void> {
  const { server, tokens } = sync.api;
  await closeShop(sync, null);
  server
    .call({ method: 'POST', url: '/auth/signout', data: { refreshToken: tokens.refreshToken }, expect: 'ok' })
    .catch(() => undefined);
}

export async function joinShop(sync: ShopSync, inviteCode: string): Promise<void> {
  const data = checked(accountInputs.join, { inviteCode });
  const reply = await sync.api.call<SessionReply>({ method: 'POST', url: '/auth/join', data, expect: 'token' });
  await closeShop(sync, null);
  const scope: Scope = { serverUrl: sync.api.server.url, shopId: reply.shop.id, memberId: reply.member.id };
  await keepTokens(reply);
  await AsyncStorage.setItem(SESSION_KEY, JSON.stringify(scope));
  useSession.setState({ sync: await openShop(scope, reply, reply) });
}
