export type Unsubscribe = () => void;

/** A list of listeners for one kind of event. */
export class Signal<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  readonly subscribe = (listener: (event: Event) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}

/** A value that changes too often, or lives too briefly, for Redux. Views read it with `useWatched`. */
export class Watched<Value> {
  private readonly changed = new Signal<Value>();
  readonly subscribe = this.changed.subscribe;

  constructor(private value: Value) {}

  readonly get = (): Value => this.value;

  set(value: Value): void {
    if (Object.is(value, this.value)) return;
    this.value = value;
    this.changed.emit(value);
  }
}
