import { useState } from 'react';

import { loadSessionRecordPage, type SessionRecordPage } from '../../database/sessionRepository';
import { useServices } from '../../state/services';
import { useAsyncAction } from '../../state/useAsyncAction';

interface LoadedPages extends SessionRecordPage {
  firstPage: SessionRecordPage;
  hasFailed: boolean;
}

interface OlderPages extends LoadedPages {
  loadNextPage: () => void;
}

/** Appends older pages to `firstPage`. A new `firstPage` discards them, as their offsets are stale. */
export function useOlderPages(firstPage: SessionRecordPage): OlderPages {
  const { database } = useServices();
  const [storedPages, setStoredPages] = useState<LoadedPages | null>(null);
  const pages =
    storedPages?.firstPage === firstPage
      ? storedPages
      : { ...firstPage, firstPage, hasFailed: false };

  const [loadNextPage] = useAsyncAction(
    async () => {
      if (pages.nextOffset === null) return;
      const { records, nextOffset } = await loadSessionRecordPage(database, pages.nextOffset);
      setStoredPages({
        firstPage,
        records: [...pages.records, ...records],
        nextOffset,
        hasFailed: false,
      });
    },
    () => setStoredPages({ ...pages, hasFailed: true }),
  );

  return { ...pages, loadNextPage };
}
