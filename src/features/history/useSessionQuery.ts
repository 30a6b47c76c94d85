import type { Database } from '@nozbe/watermelondb';
import { useEffect, useState } from 'react';

import { addSessionRecordListener } from '../../database/sessionRepository';
import { useServices } from '../../state/services';

export type QueryState<Value> =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; value: Value };

/**
 * Runs `runQuery`, and again after each change to a session record. The previous result stays
 * until the next one arrives. `runQuery` must keep its identity between renders.
 */
export function useSessionQuery<Value>(
  runQuery: (database: Database) => Promise<Value>,
): [state: QueryState<Value>, retryQuery: () => void] {
  const { database } = useServices();
  const [state, setState] = useState<QueryState<Value>>({ status: 'loading' });
  const [revision, setRevision] = useState(0);

  useEffect(
    () => addSessionRecordListener(database, () => setRevision((previous) => previous + 1)),
    [database],
  );

  useEffect(() => {
    let isCurrent = true;
    runQuery(database).then(
      (value) => {
        if (isCurrent) setState({ status: 'ready', value });
      },
      (error: unknown) => {
        console.warn('Reading the session records failed', error);
        if (isCurrent) setState({ status: 'failed' });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [database, runQuery, revision]);

  function retryQuery(): void {
    setState({ status: 'loading' });
    setRevision((previous) => previous + 1);
  }

  return [state, retryQuery];
}
