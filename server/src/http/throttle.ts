import { Refusal } from '@repair-shop/core';
import { RateLimiterMemory } from 'rate-limiter-flexible';

const QUARTER_HOUR = 15 * 60;

/** How many are allowed in how many seconds. */
export const RATES = {
  memberRequests: { points: 6000, duration: 60 },
  /** Apart from requests, so that a device which sends a long queue can still read. */
  batchedWrites: { points: 30_000, duration: 60 },
  strangerRequests: { points: 1200, duration: 60 },
  badTokens: { points: 600, duration: 60 },
  /** Wrong passwords or codes for one e-mail from one address. */
  personGuesses: { points: 10, duration: QUARTER_HOUR },
  addressGuesses: { points: 100, duration: QUARTER_HOUR },
  emailGuesses: { points: 100, duration: QUARTER_HOUR },
  addressSignUps: { points: 60, duration: 3600 },
  invites: { points: 60, duration: 3600 },
  exports: { points: 20, duration: 3600 },
};
type Rate = keyof typeof RATES;

export class Throttle {
  private readonly limiters = new Map(
    Object.entries(RATES).map(([rate, options]) => [rate, new RateLimiterMemory(options)]),
  );

  constructor(private readonly enabled: boolean) {}

  async spend(rate: Rate, who: string): Promise<void> {
    if (!this.enabled) return;
    await this.limiters
      .get(rate)
      ?.consume(who)
      .catch(({ msBeforeNext }: { msBeforeNext: number }) => {
        throw new Refusal([{ code: 'too_fast', params: { seconds: Math.ceil(msBeforeNext / 1000) } }]);
      });
  }

  /**
   * Counts a failed attempt against the person first. Once they are stopped, their tries no longer count
   * against the address, which the whole shop shares.
   */
  async guess<T>(address: string, email: string, attempt: () => Promise<T>): Promise<T> {
    const counts: [Rate, string][] = [
      ['personGuesses', `${address} ${email}`],
      ['addressGuesses', address],
      ['emailGuesses', email],
    ];
    for (const [rate, who] of counts) await this.spend(rate, who);
    const result = await attempt();
    if (this.enabled) for (const [rate, who] of counts) await this.limiters.get(rate)?.reward(who);
    return result;
  }
}
