import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { spawnServer } from '../server/test/support/command';
import { Load } from './load';

const KILLS_A_CHECK = 10;

export async function killUnderLoad(settings, kills) {
  let server = await spawnServer(settings);
  const load = await Load.open(server);
  let cutOff = 0;
  for (let kill = 1; kill <= kills; kill++) {
    const writing = load.untilItFails(server);
    await sleep(randomInt(20, 200));
    await server.stop('SIGKILL');
    await writing;
    cutOff += load.unanswered.flatMap(({ writes }) => writes).length;
    server = await spawnServer(settings);
    if (kill % KILLS_A_CHECK === 1) await load.check(settings);
    await load.resend(server);
  }
  await server.stop();
  await load.check(settings);
  return `${kills} kills, ${load.acknowledged.length} writes acknowledged (${cutOff} on a resend), none lost, doubled or half applied`;
}
