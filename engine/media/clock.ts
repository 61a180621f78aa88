const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** `0:05`, or `1:02:03` from an hour up. */
export function clockTime(ms: number): string {
  const total = Math.round(ms / 1000);
  const [hours, minutes] = [Math.floor(total / 3600), Math.floor(total / 60) % 60];
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(total % 60)}`;
}
