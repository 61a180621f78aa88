/** Skia is linked into the phone app, so there is nothing to wait for. */
export const loadSkia = async (): Promise<void> => {};
