import { Database, type DatabaseAdapter } from '@nozbe/watermelondb';

import { MODEL_CLASSES } from './models';

/**
 * WatermelonDB starts a queued writer from `setTimeout`, which does not fire on a locked Android
 * phone. Chaining writers on promises keeps its queue empty, so that each one starts at once.
 */
class TimerFreeDatabase extends Database {
  private lastWrite: Promise<unknown> = Promise.resolve();

  override write<Result>(work: () => Promise<Result>): Promise<Result> {
    const startWrite = (): Promise<Result> => super.write(work);
    const currentWrite = this.lastWrite.then(startWrite, startWrite);
    this.lastWrite = currentWrite;
    return currentWrite;
  }
}

export function createDatabase(adapter: DatabaseAdapter): Database {
  return new TimerFreeDatabase({ adapter, modelClasses: MODEL_CLASSES });
}
