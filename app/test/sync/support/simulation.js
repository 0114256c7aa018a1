import assert from 'node:assert/strict';
import { actions, DAY_MS, HOUR_MS, isOpen, maySee, RECORD_TYPES, Refusal } from '@repair-shop/core';
import { audit } from '../../../../core/test/support/audit';
import { PASSCODE_MARK, randomInput, REPAIR_ACTIONS, SALE_ACTIONS } from '../../../../core/test/support/random-writes';
import { Dice } from '../../../../server/src/demo/dice';
import { applyWrite } from '../../../../server/src/store/writes';
import { openShop } from '../../../../server/test/support/client';
import { startServer } from '../../../../server/test/support/server';
import { allRecords } from '../../../../server/test/support/stage';
import { Unreachable } from '../../../src/data/sync/api';
import { StorageFull } from '../../../src/data/sync/ports';
import { backupOf, serverOn } from './backups';
import { Device, htmlPage, LOSES_REPLY, noAnswer, OFFLINE, ONLINE } from './device';
import { storeAsOtherRelease, storeAsFirstRelease } from './other-releases';
import { lackingOn } from './working-shop';

const STEPS = 200;
const BACKUP_STEP = 80;
const RESTORE_STEP = 140;
/** Each seed has one of these on top of the bad network, the kills and the broken downloads. */
const ORDEALS = ['restore', 'copy', 'small storage', 'upgrade'];
/** Member calls are never queued, and photos have a queue of their own. */
export const QUEUED_ACTIONS = Object.keys(actions).filter(
  (name) => name !== 'editMember' && !actions[name].carriesFile,
);
const WEIGHTED_ACTIONS = [...QUEUED_ACTIONS, ...REPAIR_ACTIONS, ...SALE_ACTIONS];

class Killed extends Error {}

/** Three devices of one shop, on a bad network, until it mends. All that happens follows from the seed. */
class Simulation {
  /** The writes that a device called saved. */
  saved = new Map();
  discarded = new Set();
  lateRequests = [];
  /** The order that each number has been shown on. */
  numbers = new Map();

  constructor(server, seed, seen) {
    Object.assign(this, { server: { ...server }, ordeal: ORDEALS[seed % ORDEALS.length], dice: new Dice(seed), seen });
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

  badNetwork = (send, request) => {
    // Small pages, so that the download of a small shop has a middle to break in.
    request.url = request.url.replace(/size=\d+/, `size=${this.dice.between(5, 40)}`);
    if (!this.dice.percent(25)) return send();
    if (request.url.includes('/download?from')) this.note('broken download');
    const [name, fault] = this.dice.pick(Object.entries(this.faults));
    this.note(name);
    return fault(send);
  };

  get goesBack() {
    return this.ordeal === 'restore' || this.ordeal === 'copy';
  }

  /** Puts another server at the shop's address. */
  async moveTo(server) {
    await this.ownServer?.close();
    this.ownServer = server;
    Object.assign(this.server, { url: server.url, app: server.app, database: server.database });
  }

  async setUp() {
    if (this.goesBack) await this.moveTo(await startServer({ clock: this.server.now }));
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
      if (this.ordeal === 'small storage') device.capacity = this.dice.between(10_000, 40_000);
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

  async addPhoto({ state: { tables }, replica, session: { shop, member } }) {
    if (tables.repair.size === 0) return;
    const [key, at] = [this.dice.id(), replica.clock.now()];
    const input = { id: key, repairId: this.dice.pick(tables.repair.keys()) };
    const context = { key, at, shopId: shop.id, memberId: member.id };
    await applyWrite(this.server.database, { action: actions.addPhoto, input, context, fingerprint: '' }, at);
  }

  async restart(device) {
    if (this.ordeal === 'upgrade' && !device.dying && !device.state.download) {
      await device.replica.save();
      this.dice.pick([storeAsFirstRelease, storeAsOtherRelease])(device);
      this.note('upgrade');
    }
    await device.restart();
  }

  async attend(device) {
    if (device.state.lost.length > 0) return this.sendAgain(device);
    if (device.state.refused.length === 0) return;
    const { key } = this.dice.pick(device.state.refused);
    if (this.dice.percent(40)) return device.replica.retry(key);
    this.discarded.add(key);
    return device.replica.discard(key);
  }

  async sendAgain(device) {
    const { lost } = device.state;
    await device.replica.sendAgain();
    lost.forEach(() => this.note('sent again'));
  }

  moves = [
    [40, (device) => this.write(device)],
    [22, async (device) => (await device.sync.sendNext(this.dice.between(1, 4))) && device.sync.sendNext()],
    [14, (device) => device.sync.pull()],
    [4, (device) => allSettled([device.sync.pull(), device.sync.sendNext(), this.write(device)])],
    [7, (device) => device.replica.save()],
    [4, (device) => this.attend(device)],
    [3, (device) => (device.network = this.dice.percent(40) ? OFFLINE : this.badNetwork)],
    [2, () => this.lateRequests.shift()?.()],
    [3, (device) => this.restart(device)],
    [1, (device) => this.addPhoto(device)],
    [
      2,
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
    if (device.state.storageTooSmall) this.note('step with storage too small');
    for (const { id, number } of this.ordeal === 'copy' ? [] : device.all('repair').filter((repair) => repair.number)) {
      assert.equal(this.numbers.get(number) ?? id, id, 'a number was given twice');
      this.numbers.set(number, id);
    }
    for (const item of device.all('item')) assert.ok(item.qty >= 0, 'a screen shows negative stock');
    assert.ok(![...device.rows.values()].some((row) => row.includes(PASSCODE_MARK)), 'a passcode is in plain storage');
  }

  async mend() {
    for (const send of this.lateRequests) await send();
    for (const device of this.devices) {
      device.network = ONLINE;
      await device.sync.pull();
      await this.sendAgain(device);
    }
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
    audit(records, { numbersSkipped: this.goesBack });
    for (const device of this.devices) {
      for (const { key } of device.replica.writes) await device.replica.discard(key);
      await device.replica.save();
      if (!device.state.storageTooSmall) await device.restart();
      for (const id of device.state.withoutPhotos) await device.sync.loadPhotos(id);
      const { tables, tallies, role } = device.state;
      assert.deepEqual(tallies, (await device.sync.call({ url: '/download?size=1', expect: 'slices' })).tallies);
      assert.deepEqual(lackingOn(device, records), [], 'a device lacks part of the working shop');
      for (const type of RECORD_TYPES) {
        const truth = new Map(maySee(role, type) ? records[type].map((record) => [record.id, record]) : []);
        for (const [id, record] of tables[type]) assert.deepEqual(record, truth.get(id), `a device's ${type} differs`);
      }
      for (const { id } of records.repair.filter((repair) => !isOpen(repair)))
        assert.ok(![...device.secrets.keys()].some((key) => key.endsWith(id)), 'a passcode outlived its order');
    }
  }

  async run() {
    await this.setUp();
    let backup;
    for (let step = 0; step < STEPS; step++) {
      if (this.goesBack && step === BACKUP_STEP) backup = await backupOf(this.server);
      if (this.goesBack && step === RESTORE_STEP)
        await this.moveTo(await serverOn(backup, this.server.now, this.ordeal));
      await this.step();
    }
    await this.mend();
    await this.checkWrites();
    await this.checkDevices();
  }
}

async function allSettled(promises) {
  const failure = (await Promise.allSettled(promises)).find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

/** Throws if the run ends wrong. It adds to `seen` the count of each fault, action and outcome. */
export async function simulate(server, seed, seen) {
  const simulation = new Simulation(server, seed, seen);
  await simulation.run().finally(() => simulation.ownServer?.close());
}
