import assert from 'node:assert/strict';
import { actions, DAY_MS, HOUR_MS, isOpen, maySee, RECORD_TYPES, Refusal } from '@repair-shop/core';
import { audit } from '../../../../core/test/support/audit';
import { PASSCODE_MARK, randomInput, REPAIR_ACTIONS, SALE_ACTIONS } from '../../../../core/test/support/random-writes';
import { Dice } from '../../../../server/src/demo/dice';
import { openShop } from '../../../../server/test/support/client';
import { allRecords } from '../../../../server/test/support/stage';
import { Unreachable } from '../../../src/data/sync/api';
import { StorageFull } from '../../../src/data/sync/ports';
import { Device, htmlPage, LOSES_REPLY, noAnswer, OFFLINE, ONLINE } from './device';

const STEPS = 200;
/** Member calls are never queued. */
export const QUEUED_ACTIONS = Object.keys(actions).filter((name) => name !== 'editMember');
const WEIGHTED_ACTIONS = [...QUEUED_ACTIONS, ...REPAIR_ACTIONS, ...SALE_ACTIONS];

class Killed extends Error {}

/** Three devices of one shop, on a bad network, until it mends. All that happens follows from the seed. */
class Simulation {
  /** The writes that a device called saved. */
  saved = new Map();
  discarded = new Set();
  lateRequests = [];

  constructor(server, seed, seen) {
    Object.assign(this, { server, dice: new Dice(seed), seen });
  }

  note(what) {
    this.seen[what] = (this.seen[what] ?? 0) + 1;
  }

  faults = {
    'dropped request': OFFLINE,
    'dropped reply': LOSES_REPLY,
    duplicate: async (send) => (await Promise.all([send(), send()]))[1],
    'timeout, arriving late': (send) => {
      this.lateRequests.push(send);
      return noAnswer('ECONNABORTED');
    },
    '500 before the write': () => ({
      status: 500,
      headers: {},
      data: '{"code":"server_error","problems":[{"code":"server_error"}]}',
    }),
    '502 after the write': (send) => send().then(() => htmlPage(502)),
    'HTML 200': () => htmlPage(200),
  };

  badNetwork = (send) => {
    if (!this.dice.percent(25)) return send();
    const [name, fault] = this.dice.pick(Object.entries(this.faults));
    this.note(name);
    return fault(send);
  };

  async setUp() {
    const owner = (this.owner = await openShop(this.server));
    const [{ id: categoryId }] = (await owner.get('/categories')).items;
    await owner.write('createCustomer', { name: 'Ahmed' });
    for (const qty of [2, 12])
      await owner.write('createItem', { categoryId, name: 'Screen', costCents: 30_00, priceCents: 150_00, qty });
    this.devices = [];
    for (const [session, clockError] of [
      [owner, 0],
      [owner, DAY_MS],
      [await owner.invite(), -DAY_MS],
    ]) {
      const device = Object.assign(new Device(this.server, session), { clockError });
      await device.restart();
      await device.settle();
      this.devices.push(Object.assign(device, { network: this.badNetwork }));
    }
  }

  async write(device) {
    const { dice } = this;
    const { tables, role } = device.state;
    const action = dice.pick(WEIGHTED_ACTIONS.filter((name) => role === 'owner' || !actions[name].ownerOnly));
    const input = randomInput(action, {
      tables,
      roll: (below) => dice.between(0, below - 1),
      newId: () => dice.id(),
      now: device.replica.clock.now(),
    });
    if (!input) return;
    const key = dice.id();
    const tap = () => device.replica.submit({ action, input, key });
    await Promise.all(dice.percent(10) && !device.dying ? [tap(), tap()] : [tap()]);
    if (!device.dead) this.saved.set(key, action);
  }

  async attend(device) {
    if (device.state.refused.length === 0) return;
    const { key } = this.dice.pick(device.state.refused);
    if (this.dice.percent(40)) return device.replica.retry(key);
    this.discarded.add(key);
    return device.replica.discard(key);
  }

  moves = [
    [40, (device) => this.write(device)],
    [22, async (device) => (await device.sync.sendNext()) && (await device.sync.sendNext()) && device.sync.sendNext()],
    [14, (device) => device.sync.pull()],
    [4, (device) => allSettled([device.sync.pull(), device.sync.sendNext(), this.write(device)])],
    [7, (device) => device.replica.save()],
    [4, (device) => this.attend(device)],
    [3, (device) => (device.network = this.dice.percent(40) ? OFFLINE : this.badNetwork)],
    [2, () => this.lateRequests.shift()?.()],
    [2, (device) => device.restart()],
    [
      1,
      (device) =>
        device.replica
          .forget()
          .then(() => device.restart({ ...device.session, serverTime: new Date(this.server.now()).toISOString() })),
    ],
    [1, () => this.server.travel(this.server.now() + 2 * HOUR_MS)],
  ].flatMap(([weight, move]) => Array(weight).fill(move));

  /** One move on one device, which now and then is killed at one of its next few disk writes. */
  async step() {
    const { dice, server } = this;
    const device = dice.pick(this.devices);
    server.travel(server.now() + dice.between(1, 60_000));
    let changesLeft = (device.dying = dice.percent(8)) ? dice.between(0, 2) : Infinity;
    device.beforeChange = () => {
      if ((device.dead ||= changesLeft-- <= 0)) throw new Killed();
    };
    try {
      await dice.pick(this.moves)(device);
    } catch (error) {
      if (![Refusal, Unreachable, Killed, StorageFull].some((expected) => error instanceof expected)) throw error;
    }
    device.beforeChange = () => undefined;
    if (device.dead) this.note('killed in mid-write');
    if (device.dying) await device.restart();
    device.dead = false;
    for (const item of device.all('item')) assert.ok(item.qty >= 0, 'a screen shows negative stock');
    assert.ok(![...device.rows.values()].some((row) => row.includes(PASSCODE_MARK)), 'a passcode is in plain storage');
  }

  async mend() {
    for (const send of this.lateRequests) await send();
    for (const device of this.devices) device.network = ONLINE;
    for (const device of [...this.devices, ...this.devices, ...this.devices]) await device.settle();
  }

  async checkWrites() {
    const { sql } = this.server.database.direct;
    const logged = await sql.selectFrom('write').select('key').where('shopId', '=', this.owner.shop.id).execute();
    const applied = new Set(logged.map(({ key }) => key));
    assert.equal(applied.size, logged.length, 'a write was applied twice');
    const refused = this.devices.flatMap(({ state }) => state.refused.map(({ key }) => key));
    const held = this.devices.flatMap(({ state }) => [...state.held]);
    for (const { state } of this.devices) assert.equal(state.waiting.length, state.held.size, 'a write is stuck');
    for (const [key, action] of this.saved) {
      const listed = refused.includes(key) || held.includes(key);
      assert.ok(!(listed && applied.has(key)), `${action} was applied, yet needs attention`);
      assert.ok(listed || applied.has(key) || this.discarded.has(key), `${action} was lost`);
      this.note(applied.has(key) ? 'applied' : listed ? 'needs attention' : 'discarded');
      if (applied.has(key)) this.note(action);
    }
  }

  async checkDevices() {
    const records = await allRecords(this.server, this.owner.shop.id);
    audit(records);
    for (const device of this.devices) {
      for (const { key } of device.replica.writes) await device.replica.discard(key);
      await device.replica.save();
      const { tables, tallies, whole, role } = device.state;
      assert.deepEqual(tallies, (await device.sync.call({ url: '/snapshot', expect: 'records' })).tallies);
      for (const type of RECORD_TYPES) {
        const truth = new Map(maySee(role, type) ? records[type].map((record) => [record.id, record]) : []);
        for (const [id, record] of tables[type]) assert.deepEqual(record, truth.get(id), `a device's ${type} differs`);
        // A download leaves out old movements, settlements and paid debts.
        if (!['stockMovement', 'payment', 'debt'].includes(type))
          assert.equal(tables[type].size, truth.size, `a device lacks a ${type}`);
      }
      for (const { id, status } of records.debt)
        assert.ok(status === 'paid' || tables.debt.has(id), 'a device lacks a debt');
      for (const repair of records.repair) {
        assert.ok(whole.has(repair.id), 'an order is held only in part');
        assert.ok(
          isOpen(repair) || ![...device.secrets.keys()].some((key) => key.endsWith(repair.id)),
          'a passcode outlived its order',
        );
      }
    }
  }
}

async function allSettled(promises) {
  const failure = (await Promise.allSettled(promises)).find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

/** Throws if the run ends wrong. It adds to `seen` the count of each fault, action and outcome. */
export async function simulate(server, seed, seen) {
  const simulation = new Simulation(server, seed, seen);
  await simulation.setUp();
  for (let step = 0; step < STEPS; step++) await simulation.step();
  await simulation.mend();
  await simulation.checkWrites();
  await simulation.checkDevices();
}
