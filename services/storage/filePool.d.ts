/** expo-sqlite's own class for the web, which it does not export. metro.config.js gives it this name. */
declare module 'expo-sqlite-file-pool' {
  export class AccessHandlePoolVFS {
    constructor(name: string, module: unknown);
    isReady(): Promise<boolean>;
    getCapacity(): number;
    addCapacity(count: number): Promise<number>;
    jWrite(file: number, bytes: Uint8Array, offset: number): number;
    jTruncate(file: number, size: number): number;
    jSync(file: number, flags: number): number;
  }
}
