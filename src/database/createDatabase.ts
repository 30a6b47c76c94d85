import { Database, type DatabaseAdapter } from '@nozbe/watermelondb';
import type { WriterInterface } from '@nozbe/watermelondb/Database/WorkQueue';
import pLimit from 'p-limit';

import { MODEL_CLASSES } from './models';
import { waitUntilOpen } from './waitUntilOpen';

/**
 * WatermelonDB starts a queued writer from `setTimeout`, which does not fire on a locked Android
 * phone. Chaining writers on promises keeps its queue empty, so that each one starts at once.
 */
class TimerFreeDatabase extends Database {
  private readonly enqueueWrite = pLimit(1);

  override write<Result>(work: (writer: WriterInterface) => Promise<Result>): Promise<Result> {
    return this.enqueueWrite(() => waitUntilOpen(this).then(() => super.write(work)));
  }
}

export function createDatabase(adapter: DatabaseAdapter): Database {
  return new TimerFreeDatabase({ adapter, modelClasses: MODEL_CLASSES });
}
