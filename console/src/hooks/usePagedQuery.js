import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { fetchJson } from '@console/api/client';

/**
 * Queries one page of a list that the server pages by cursor. A change of `params` returns to the first page.
 * Only the visible page is fetched again after a live event.
 */
export function usePagedQuery({ path, params, createQueryKey }) {
  const paramsKey = JSON.stringify(params);
  const [history, setHistory] = useState({ paramsKey, cursors: [] });
  if (history.paramsKey !== paramsKey) setHistory({ paramsKey, cursors: [] });
  const cursors = history.paramsKey === paramsKey ? history.cursors : [];

  const pageParams = { ...params, cursor: cursors.at(-1) };
  const query = useQuery({
    queryKey: createQueryKey(pageParams),
    queryFn: ({ signal }) => fetchJson(path, { params: pageParams, signal }),
    placeholderData: keepPreviousData,
  });
  const nextCursor = query.data?.nextCursor;

  function showPage(pageCursors) {
    if (!query.isPlaceholderData) setHistory({ paramsKey, cursors: pageCursors });
  }

  return {
    query,
    pagination: {
      pageNumber: cursors.length + 1,
      onPrevious: cursors.length > 0 ? () => showPage(cursors.slice(0, -1)) : undefined,
      onNext: nextCursor ? () => showPage([...cursors, nextCursor]) : undefined,
    },
  };
}
