import type { KeepAwake } from '../../src/services/keepAwake/KeepAwake';

export interface FakeKeepAwake extends KeepAwake {
  getLockCount(): number;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const locks = new Set<symbol>();
  return {
    acquireLock() {
      const lock = Symbol('lock');
      locks.add(lock);
      return () => void locks.delete(lock);
    },
    getLockCount: () => locks.size,
  };
}
