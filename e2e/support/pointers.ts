const sessions = new WeakMap();

export async function cdp(page) {
  if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page));
  return sessions.get(page);
}

/** A function from `[x, y]` in points on page `number` to `{ x, y }` on the screen. */
export async function onPage(page, number = 1) {
  const { left, top, zoom } = await page.getByTestId(`page-${number}`).evaluate((element) => {
    const box = element.getBoundingClientRect();
    return { left: box.left, top: box.top, zoom: box.width / Number(element.dataset.points) };
  });
  return ([x, y]) => ({ x: left + x * zoom, y: top + y * zoom });
}

/** `count` steps from one point to another. */
export const line = ([x1, y1], [x2, y2], count = 12) =>
  Array.from({ length: count + 1 }, (_, at) => [
    x1 + ((x2 - x1) * at) / count,
    y1 + ((y2 - y1) * at) / count,
  ]);

const MOUSE_EVENTS = { down: 'mousePressed', move: 'mouseMoved', up: 'mouseReleased' };

/** One pen or mouse event at a point on the screen. */
export async function pointer(page, phase, at, { device = 'pen', pressure = 0.5, ...rest } = {}) {
  const buttons = phase === 'up' ? 0 : 1;
  const event = {
    type: MOUSE_EVENTS[phase],
    ...at,
    button: 'left',
    buttons,
    clickCount: 1,
    force: pressure * buttons,
  };
  await (await cdp(page)).send('Input.dispatchMouseEvent', { ...event, pointerType: device, ...rest });
}

/** One touch event. `points` are all the fingers that are down, each `{ x, y, id }`, or for `up` those that lift. */
export async function touch(page, phase, points = []) {
  const type = { down: 'touchStart', move: 'touchMove', up: 'touchEnd' }[phase];
  await (await cdp(page)).send('Input.dispatchTouchEvent', { type, touchPoints: points });
}

/**
 * Draws through `[x, y, pressure?]` points on a page with a `pen`, `touch` or `mouse`.
 * `holdMs` keeps it still at the end, and `lift: false` leaves it down.
 */
export async function draw(
  page,
  points,
  { device = 'pen', number = 1, holdMs = 0, lift = true, ...rest } = {},
) {
  const toScreen = await onPage(page, number);
  const send = (phase, point) =>
    device === 'touch'
      ? touch(page, phase, phase === 'up' ? [] : [{ ...toScreen(point), id: 0 }])
      : pointer(page, phase, toScreen(point), { device, pressure: point[2], ...rest });
  for (const [at, point] of points.entries()) await send(at ? 'move' : 'down', point);
  if (holdMs) await page.waitForTimeout(holdMs);
  if (lift) await send('up', points.at(-1));
}

/** Drags several fingers at once, each along its own `line` of screen points. */
export async function dragFingers(page, ...paths) {
  const fingersAt = (step) => paths.map((path, id) => ({ x: path[step][0], y: path[step][1], id }));
  for (const step of paths[0].keys()) await touch(page, step ? 'move' : 'down', fingersAt(step));
  await touch(page, 'up');
}
