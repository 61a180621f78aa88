// eslint-disable-next-line import/no-unresolved -- Only Metro knows this name.
import { AccessHandlePoolVFS as FilePool } from 'expo-sqlite-file-pool';

const SQLITE_IOERR = 10;
const SQLITE_FULL = 13;
/** As many as the pool makes on its first start. */
const POOL_FILES = 6;

function resultCodeOf(operation: () => number): number {
  try {
    return operation();
  } catch (error) {
    return error instanceof DOMException && error.name === 'QuotaExceededError' ? SQLITE_FULL : SQLITE_IOERR;
  }
}

/**
 * SQLite's files in a browser. metro.config.js gives this to expo-sqlite's worker in place of its own class, which lets
 * a refused write throw through SQLite. That skips SQLite's rollback, and after enough of them it never writes again.
 */
export class AccessHandlePoolVFS extends FilePool {
  static async create(name: string, module: unknown): Promise<FilePool> {
    const pool = new AccessHandlePoolVFS(name, module);
    await pool.isReady();
    // A first start that was cut off leaves too few files, and the pool adds some only when it has none.
    await pool.addCapacity(POOL_FILES - pool.getCapacity());
    return pool;
  }

  override jWrite(file: number, bytes: Uint8Array, offset: number): number {
    return resultCodeOf(() => super.jWrite(file, bytes, offset));
  }

  override jTruncate(file: number, size: number): number {
    return resultCodeOf(() => super.jTruncate(file, size));
  }

  override jSync(file: number, flags: number): number {
    return resultCodeOf(() => super.jSync(file, flags));
  }
}
