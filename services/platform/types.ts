import type { View } from 'react-native';

export interface Host {
  /** Work to do once, before the first screen. */
  prepare(): void;
  /** Fetches bundled files that are too large to wait for, so that they too are there offline. */
  keepOffline(assets: readonly number[]): void;
  /** Tells a browser the interface's language, from which it picks a screen reader's voice and the forms of Han characters. */
  declareLanguage(tag: string): void;
  /** Has a browser name a control when the pointer rests on it. */
  showOnHover(control: View, name: string): void;
  /**
   * Resolves once this window alone may open the database. `onBusy` is called if another window has it, with a way to
   * ask for it. `beforeLeaving` is awaited when this window is asked in turn, and says whether it may give way.
   */
  claimStorage(onBusy: (takeOver: () => void) => void, beforeLeaving: () => Promise<boolean>): Promise<void>;
  /** Asks the system never to clear the app's data by itself, and says whether it agreed. */
  keepStorage(): Promise<boolean>;
  /** Has the system ask before closing the app while `hasUnsavedWork` holds, where it can. */
  guardExit(hasUnsavedWork: () => boolean): void;
}
