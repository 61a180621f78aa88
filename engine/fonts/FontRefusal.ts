export const FONT_BYTES_MAX = 64 * 1024 * 1024;

type FontProblem = 'notAFont' | 'webFont' | 'damaged' | 'tooLarge';

export class FontRefusal extends Error {
  constructor(readonly problem: FontProblem) {
    super(problem);
  }
}
