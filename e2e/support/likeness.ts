/** Tints count as ink; the faintest edges of antialiasing do not. */
const isInked = ({ data }, at) => Math.min(data[at * 4], data[at * 4 + 1], data[at * 4 + 2]) < 200;

function shareNear(picture, other) {
  const { width, height } = picture;
  const around = [-width, 0, width].flatMap((row) => [row - 1, row, row + 1]);
  let [inked, near] = [0, 0];
  for (let at = width; at < width * (height - 1); at++) {
    if (!isInked(picture, at)) continue;
    inked++;
    near += Number(around.some((step) => isInked(other, at + step)));
  }
  return near / inked;
}

/** The lesser of the shares of each picture's inked pixels that lie within a pixel of the other's. */
export const likeness = (a, b) => Math.min(shareNear(a, b), shareNear(b, a));
