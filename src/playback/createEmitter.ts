import type { Unsubscribe } from '../services/Unsubscribe';

export interface Emitter<Value> {
  addListener: (listener: (value: Value) => void) => Unsubscribe;
  emitValue: (value: Value) => void;
  getListenerCount: () => number;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitValue: (value) => [...listeners].forEach((listener) => listener(value)),
    getListenerCount: () => listeners.size,
  };
}
