interface Emitter<Value> {
  /** Returns a function that unsubscribes. */
  subscribe: (listener: (value: Value) => void) => () => void;
  publish: (value: Value) => void;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    publish: (value) => listeners.forEach((listener) => listener(value)),
  };
}
