import { newId } from '../model/ids';

/** How many writes led up to a version, or 0 for one that does not say. */
const countOf = (version = ''): number => Number(/^(\d+)\./.exec(version)?.[1] ?? 0);

/** A count alone would come round again after a backup is restored, and pass for a version that it is not. */
export const versionAfter = (previous?: string): string => `${countOf(previous) + 1}.${newId()}`;

/** Whether the server's version cannot descend from the one that a device has, as after a backup is restored. */
export const hasGoneBack = (version: string, seen?: string): boolean =>
  version !== seen && countOf(seen) > 0 && countOf(version) <= countOf(seen);
