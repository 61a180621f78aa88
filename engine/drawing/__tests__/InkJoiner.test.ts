import { InkJoiner } from '../InkJoiner';

const ink = (at, style = {}) => ({
  type: 'fill',
  path: [0, at, at],
  color: '#000000',
  opacity: 1,
  blend: 'normal',
  ...style,
});

function joined(ops) {
  const joiner = new InkJoiner();
  return [...ops.flatMap((op) => joiner.add([op])), ...joiner.flush()];
}

test('opaque strokes in a row that look alike become one op', () => {
  expect(joined([ink(1), ink(2)])).toEqual([ink(1, { path: [0, 1, 1, 0, 2, 2] })]);
});

test.each([{ color: '#FF0000' }, { opacity: 0.5 }, { blend: 'multiply' }, { type: 'line', width: 1 }])(
  'a stroke with %j keeps its place between its neighbours',
  (style) => {
    const ops = [ink(1), ink(2, style), ink(3)];
    expect(joined(ops)).toEqual(ops);
  },
);

test('translucent strokes stay apart, so that they darken where they cross', () => {
  const ops = [ink(1, { opacity: 0.5 }), ink(2, { opacity: 0.5 })];
  expect(joined(ops)).toEqual(ops);
});

test('a long run is cut into short ops, and loses nothing', () => {
  const ops = Array.from({ length: 5000 }, (_, at) => ink(at));
  const result = joined(ops);
  expect(result).toHaveLength(5);
  expect(result.flatMap(({ path }) => path)).toEqual(ops.flatMap(({ path }) => path));
});
