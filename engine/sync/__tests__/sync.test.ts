import { nextStep } from '../nextStep';
import { SyncSchedule } from '../SyncSchedule';
import { versionAfter } from '../versions';
import { aWorld } from './world';

const seeded = (seed) => () => (seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0) / 2 ** 32;
const ignore = () => {};
const holdings = (entries) =>
  Object.fromEntries([...entries].filter(([, { purged }]) => !purged).map(([id, { edits }]) => [id, edits]));

async function simulate(seed) {
  const random = seeded(seed * 7919);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const world = aWorld(random);
  const devices = [world.addDevice(), world.addDevice(), world.addDevice()];
  const owed = new Set();
  let edit = 0;

  function act() {
    const device = pick(devices);
    const [id, notebook] = pick([...device.notebooks]) ?? [];
    const roll = random();
    if (!notebook || roll < 0.75) {
      owed.add(++edit);
      if (!notebook || roll < 0.08) device.put(`notebook${edit}`, [edit]);
      else device.put(id, [...notebook.edits, edit], notebook.deletedAt);
    } else if (!notebook.deletedAt || roll < 0.85)
      device.put(id, notebook.edits, notebook.deletedAt ? undefined : 1);
    else {
      // A purge gives up only what its user could see.
      for (const seen of notebook.edits) owed.delete(seen);
      device.purge(id);
    }
  }
  async function syncAndChoose(device) {
    await device.syncer.sync();
    for (const rival of device.conflicts()) await device.syncer.resolve(rival, pick(['device', 'cloud']));
  }

  world.faults = 0.12;
  world.meanwhile = () => random() < 0.15 && act();
  for (let turn = 0; turn < 15; turn++) {
    act();
    await Promise.all(
      devices.filter(() => random() < 0.5).map((device) => syncAndChoose(device).catch(ignore)),
    );
  }
  Object.assign(world, { faults: 0, meanwhile: ignore });
  for (let round = 0; round < 5; round++) for (const device of devices) await syncAndChoose(device);

  const kept = holdings(world.server);
  const edits = new Set(Object.values(kept).flat());
  expect({ seed, lost: [...owed].filter((each) => !edits.has(each)) }).toEqual({ seed, lost: [] });
  for (const { notebooks } of devices) expect({ seed, ...holdings(notebooks) }).toEqual({ seed, ...kept });
}

test('three devices with edits, deletions, outages and skewed clocks lose nothing and converge', async () => {
  for (let seed = 1; seed <= 1000; seed++) await simulate(seed);
}, 180_000);

test('lost replies never make a device conflict with itself', async () => {
  const world = aWorld(seeded(1));
  const device = world.addDevice();
  world.faults = 0.3;
  for (let edit = 0; edit < 300; edit++) {
    device.put('notebook', [edit]);
    await device.syncer.sync().catch(ignore);
    expect(device.conflicts()).toEqual([]);
  }
});

test('a server that is restored from a backup takes no edit from a device', async () => {
  const world = aWorld(seeded(1));
  const [current, stale] = [world.addDevice(), world.addDevice()];
  const write = (device, edits) => {
    device.put('notebook', edits);
    return device.syncer.sync();
  };
  await write(current, [1]);
  await stale.syncer.sync();
  const backup = world.server.get('notebook');
  await write(current, [1, 2]);

  world.server.set('notebook', backup);
  await current.syncer.sync();
  expect(holdings(current.notebooks)).toEqual({ notebook: [1, 2] });

  await write(stale, [1, 3]);
  await current.syncer.sync();
  await current.syncer.resolve(current.conflicts()[0], 'device');
  for (const { syncer, notebooks } of [current, stale]) {
    await syncer.sync();
    expect(Object.values(holdings(notebooks))).toEqual([
      [1, 2],
      [1, 3],
    ]);
  }
});

test('versions that are bare UUIDs are followed without a question', () => {
  const entry = { notebook: { revision: 1 }, record: { revision: 1, version: '90000000-0000' } };
  for (const version of ['10000000-0000', versionAfter(entry.record.version)])
    expect(nextStep(entry, { version })).toBe('download');
});

test('a failure is retried after 5 s, 30 s and 2 min, and is then final', async () => {
  jest.useFakeTimers({ now: 0 });
  const times = [];
  const schedule = new SyncSchedule(async () => {
    times.push(Date.now() / 1000);
    throw new Error('down');
  });
  schedule.setPaused(false);
  await jest.advanceTimersByTimeAsync(154_000);
  expect(schedule.failure.get().isFinal).toBe(false);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(times).toEqual([0, 5, 35, 155]);
  expect(schedule.failure.get().isFinal).toBe(true);
  jest.useRealTimers();
});
