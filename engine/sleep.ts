/** With no time given, it only lets touches and frames have a turn. */
export const sleep = (ms = 0): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));
