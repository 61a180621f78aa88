import fc from 'fast-check';

import { aPage } from '@/testing/documents';

import { editTime } from '../editTime';
import { SharedCopy } from '../SharedCopy';

function aSession(skews) {
  const log = [];
  let now = 0;
  const devices = skews.map((skew) => {
    const copy = new SharedCopy();
    const pages = new Map();
    const sent = new Set();
    let [read, lastEditAt, made] = [0, 0, 0];
    const apply = ({ deletePages = [], putPages = [] }) => {
      for (const id of deletePages) pages.delete(id);
      for (const page of putPages) pages.set(page.id, page.width);
    };
    return {
      pages,
      edit(id, width) {
        const edit = width ? { putPages: [{ ...aPage(), id, width }] } : { deletePages: [id] };
        apply(edit);
        copy.made(`${skews.indexOf(skew)}-${made++}`, edit, now + skew);
      },
      send() {
        for (const { id, edit, ...timing } of copy.outbox(now + skew)) {
          if (sent.has(id)) continue;
          sent.add(id);
          lastEditAt = editTime(timing, lastEditAt, now);
          log.push({ id, edit, updatedAt: lastEditAt });
        }
      },
      receive(count = Infinity) {
        for (; count > 0 && read < log.length; count--) apply(copy.receive(log[read++]));
      },
    };
  });
  const settle = () => {
    for (const device of devices) device.send();
    for (const device of devices) device.receive();
  };
  return { devices, settle, wait: (ms) => (now += ms) };
}

test('an edit that waited out an outage loses to a later one, whatever the clocks say', () => {
  const { devices, settle, wait } = aSession([1e12, -1e12]);
  devices[0].edit('page', 1);
  wait(1000);
  devices[1].edit('page', 2);
  devices[1].send();
  wait(1000);
  settle();
  expect(devices.map(({ pages }) => pages.get('page'))).toEqual([2, 2]);
});

test('an edit is timed no later than now, and no earlier than what its author knew', () => {
  expect(editTime({ age: 0, seen: 9e15 }, 0, 100)).toBe(100);
  expect(editTime({ age: 90, seen: 50 }, 0, 100)).toBe(50);
  expect(editTime({ age: 90, seen: 50 }, 60, 100)).toBe(60);
});

test('copies converge under any order of edits, deletions, ties and delays', () => {
  const step = fc.tuple(
    fc.nat(2),
    fc.constantFrom('edit', 'send', 'receive', 'wait'),
    fc.constantFrom('a', 'b'),
    fc.nat(5),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 60, size: 'max' }), (steps) => {
      const { devices, settle, wait } = aSession([0, 5e9, -7e9]);
      for (const [who, action, page, amount] of steps) {
        if (action === 'wait') wait(amount);
        else if (action === 'edit') devices[who].edit(page, amount);
        else devices[who][action](amount);
      }
      settle();
      for (const { pages } of devices) expect(pages).toEqual(devices[0].pages);
    }),
    { numRuns: 1000 },
  );
});
