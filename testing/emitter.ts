/** The listening side of an Expo native object, with `emit` for the test. */
export function anEmitter() {
  const listeners = new Set();
  return {
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit: (name, event) => listeners.forEach((entry) => entry.name === name && entry.listener(event)),
  };
}
