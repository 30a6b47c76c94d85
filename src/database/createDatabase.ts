import { Database, type DatabaseAdapter } from '@nozbe/watermelondb';
import type { WriterInterface } from '@nozbe/watermelondb/Database/WorkQueue';

import { MODEL_CLASSES } from './models';
import { waitUntilOpen } from './waitUntilOpen';

/**
 * WatermelonDB starts a queued writer from `setTimeout`, which does not fire on a locked Android
 * phone. Chaining writers on promises keeps its queue empty, so that each one starts at once.
 */
class TimerFreeDatabase extends Database {
  private lastWrite: Promise<unknown> = Promise.resolve();

  override write<Result>(work: (writer: WriterInterface) => Promise<Result>): Promise<Result> {
    const startWrite = (): Promise<Result> => waitUntilOpen(this).then(() => super.write(work));
    const currentWrite = this.lastWrite.then(startWrite, startWrite);
    this.lastWrite = currentWrite;
    return currentWrite;
  }
}

export function createDatabase(adapter: DatabaseAdapter): Database {
  return new TimerFreeDatabase({ adapter, modelClasses: MODEL_CLASSES });
}
