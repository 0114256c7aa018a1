import { Refusal, REFUSAL_MESSAGES, type ErrorReply, type Problem, type SessionReply } from '@repair-shop/core';
import { create, isAxiosError, type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import axiosRetry, { exponentialDelay, isNetworkError } from 'axios-retry';

const TIMEOUT_MS = 15_000;

/** No answer came from the shop's server: no network, a timeout, or another's page such as a Wi-Fi login. */
export class Unreachable extends Error {}

export interface Tokens {
  token: string;
  refreshToken: string;
}

export interface Call extends Pick<
  AxiosRequestConfig,
  'method' | 'url' | 'data' | 'params' | 'headers' | 'signal' | 'timeout'
> {
  /** A field that the true reply has, or `bytes` for a file. */
  expect: string;
  /** For callers that do their own retrying. */
  once?: boolean;
}

function errorReplyIn(data: unknown): Partial<ErrorReply> | undefined {
  if (!(data instanceof ArrayBuffer)) return data as Partial<ErrorReply> | undefined;
  try {
    return JSON.parse(new TextDecoder().decode(data)) as Partial<ErrorReply>;
  } catch {
    return undefined;
  }
}

/** A newer server may know reasons that this app does not. */
export function refusalOf(problems: readonly Problem[]): Refusal {
  const known = problems.map((problem) =>
    problem.code in REFUSAL_MESSAGES ? problem : { ...problem, code: 'invalid' },
  );
  return new Refusal(known as [Problem]);
}

function failureOf(error: unknown): Refusal | Unreachable {
  const response = isAxiosError(error) ? error.response : undefined;
  const reply = errorReplyIn(response?.data);
  if (reply?.problems?.[0] && typeof reply.code === 'string') return refusalOf(reply.problems);
  // A proxy's own size limit would otherwise jam the queue for good.
  return response?.status === 413 ? new Refusal([{ code: 'too_large' }]) : new Unreachable();
}

/** Calls a server. It throws a `Refusal` when the server says no, and `Unreachable` otherwise. */
export class Server {
  private client: AxiosInstance | undefined;

  constructor(
    readonly url: string,
    private readonly adapter?: AxiosAdapter,
  ) {}

  /** Made at the first call, so that the first screen does not wait for axios to load. */
  private get http(): AxiosInstance {
    if (this.client) return this.client;
    const { url, adapter } = this;
    this.client = create({ baseURL: url, timeout: TIMEOUT_MS, ...(adapter && { adapter }) });
    axiosRetry(this.client, { retries: 2, retryCondition: isNetworkError, retryDelay: exponentialDelay });
    return this.client;
  }

  async call<T>({ expect, once, ...config }: Call): Promise<T> {
    const bytes = expect === 'bytes';
    const { data, headers } = await this.http
      .request({
        ...config,
        ...(bytes && { responseType: 'arraybuffer' }),
        ...(once && { 'axios-retry': { retries: 0 } }),
      })
      .catch((error: unknown) => Promise.reject(failureOf(error)));
    const genuine = bytes
      ? !String(headers['content-type']).includes('html')
      : typeof data === 'object' && data !== null && expect in data;
    if (!genuine) throw new Unreachable();
    return data as T;
  }
}

/** Calls a server as a signed-in member, renewing the access token when it has run out. */
export class Api {
  private renewing: Promise<void> | undefined;

  constructor(
    readonly server: Server,
    public tokens: Tokens,
    private readonly onRenewed: (session: SessionReply) => void = () => undefined,
  ) {}

  async call<T>(call: Call): Promise<T> {
    const { token } = this.tokens;
    const send = (): Promise<T> =>
      this.server.call<T>({ ...call, headers: { ...call.headers, Authorization: `Bearer ${this.tokens.token}` } });
    try {
      return await send();
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'signed_out')) throw error;
      if (this.tokens.token === token)
        await (this.renewing ??= this.renew(call.once).finally(() => (this.renewing = undefined)));
      return send();
    }
  }

  private async renew(once?: boolean): Promise<void> {
    const data = { refreshToken: this.tokens.refreshToken };
    const session = await this.server.call<SessionReply>({
      method: 'POST',
      url: '/auth/refresh',
      data,
      expect: 'token',
      once,
    });
    this.tokens = { token: session.token, refreshToken: session.refreshToken };
    this.onRenewed(session);
  }
}
