/** Evenly spaced `{x, y}` points along `[x, y]` corners, with a hand's slow wobble of up to `wobble` points. */
export function sketched(corners, wobble = 0.8) {
  let travelled = 0;
  return corners.slice(1).flatMap(([x2, y2], side) => {
    const [x1, y1] = corners[side];
    const length = Math.hypot(x2 - x1, y2 - y1);
    const steps = Math.ceil(length / 4);
    return Array.from({ length: steps }, (_, step) => {
      travelled += length / steps;
      const share = (step + 1) / steps;
      return {
        x: x1 + (x2 - x1) * share + wobble * Math.sin(travelled / 17),
        y: y1 + (y2 - y1) * share + wobble * Math.cos(travelled / 23),
      };
    });
  });
}

/** `[x, y]` corners from a flat list of coordinates. */
export const cornersFrom = (...numbers) => numbers.flatMap((x, at) => (at % 2 ? [] : [[x, numbers[at + 1]]]));

/** `steps + 1` corners around (200, 200) from its top, `degrees` apart. `radius` may depend on the step. */
export const around = (steps, degrees, radius = () => 80, squash = 1) =>
  Array.from({ length: steps + 1 }, (_, at) => {
    const angle = ((at * degrees - 90) * Math.PI) / 180;
    return [200 + radius(at) * Math.cos(angle), 200 + squash * radius(at) * Math.sin(angle)];
  });

export const boxCorners = (x, y, w, h) => cornersFrom(x, y, x + w, y, x + w, y + h, x, y + h, x, y);
