type RefusalReason = 'newerVersion' | 'notANotebook' | 'damaged' | 'tooLarge';

/** Why a notebook file cannot be opened. The message names the entry or field at fault. */
export class FileRefusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    detail = '',
  ) {
    super(detail);
  }
}
