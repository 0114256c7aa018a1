import {
  Refusal,
  SYNC_LIMITS,
  type BatchedWrite,
  type BatchReply,
  type LostValue,
  type Problem,
} from '@repair-shop/core';
import { Mutex } from 'async-mutex';
import { refusalOf } from './api';
import type { QueuedWrite } from './queue';
import type { Replica } from './replica';
import { PASSING, type ShopApi } from './shop-api';

export type Notice =
  | { kind: 'conflict'; write: QueuedWrite; lostValues: LostValue[] }
  | { kind: 'refused'; write: QueuedWrite; problem: Problem };

/** Sends a replica's queue, in order and in batches. */
export class Sender {
  private readonly sending = new Mutex();

  constructor(
    private readonly replica: Replica,
    private readonly api: ShopApi,
    private readonly onNotice: (notice: Notice) => void,
  ) {}

  /** Sends the next writes that are free to go. False if there are none; throws if they must be tried again later. */
  sendNext(most: number = SYNC_LIMITS.batchWrites): Promise<boolean> {
    return this.sending.runExclusive(async () => {
      const writes = await this.replica.nextToSend(most);
      if (writes.length > 0) await this.take(writes, await this.answersTo(writes));
      return writes.length > 0;
    });
  }

  private async answersTo(writes: QueuedWrite[]): Promise<BatchReply['answers']> {
    const data = { writes: await Promise.all(writes.map((write) => this.batched(write))) };
    const headers = { 'X-Device-Id': this.replica.options.deviceId };
    try {
      const reply = await this.api.call<BatchReply>({
        method: 'POST',
        url: '/writes',
        data,
        headers,
        expect: 'answers',
        once: true,
      });
      return reply.answers;
    } catch (error) {
      // A server without the route has yet to be upgraded.
      if (!(error instanceof Refusal) || PASSING.includes(error.code) || error.code === 'not_found') throw error;
      // Refused as a whole, as by a proxy's limit on size: fewer are tried, until the one at fault is found.
      if (writes.length > 1) return this.answersTo(writes.slice(0, writes.length / 2));
      return writes.map(({ key }) => ({ key, problems: [...error.problems] }));
    }
  }

  private async batched({
    key,
    action,
    input,
    at,
    currency,
    number,
    carriesPasscode,
    repairId,
  }: QueuedWrite): Promise<BatchedWrite> {
    const passcodeNote = carriesPasscode && repairId ? await this.replica.passcodes.get(repairId) : null;
    return { key, action, input: passcodeNote ? { ...input, passcodeNote } : input, updatedAt: at, currency, number };
  }

  private async take(writes: QueuedWrite[], answers: BatchReply['answers']): Promise<void> {
    const { replica } = this;
    // A key is in use only if an earlier copy of the write got through, before it was corrected.
    const taken = answers.filter((answer) => 'reply' in answer || answer.problems[0]?.code === 'key_reused');
    if (taken.length > 0 && replica.store.getState().paused) replica.store.setState({ paused: null });
    replica.markAnswered(taken.map(({ key }) => key));
    for (const [index, write] of writes.entries()) {
      const answer = answers[index];
      if (!answer) return;
      if ('reply' in answer) {
        if (answer.reply.conflict) this.onNotice({ kind: 'conflict', write, lostValues: answer.reply.lostValues });
      } else if (!taken.includes(answer)) await this.takeRefusal(write, refusalOf(answer.problems));
    }
  }

  private async takeRefusal(write: QueuedWrite, refusal: Refusal): Promise<void> {
    if (refusal.code === 'trial_expired') this.replica.store.setState({ paused: refusal.code });
    if (PASSING.includes(refusal.code)) throw refusal;
    await this.replica.markRefused(write.key, refusal.problems);
    this.onNotice({ kind: 'refused', write, problem: refusal.problems[0] });
  }
}
