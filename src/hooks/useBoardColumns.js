import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { OPEN_STAGES } from '../config/turns';
import { useListTurnsInfiniteQuery } from '../store/api/boardApi';

const OPEN_PAGE_SIZE = 2000;
const CLOSED_PAGE_SIZE = 50;

/** Returns a memoized result for QueryContent whose data has one column for each of `stages`. */
export function useBoardColumns(stages, params) {
  const [openQuery, leasedQuery, cancelledQuery] = useBoardQueries(stages, params);

  return useMemo(() => {
    const queries = [openQuery, leasedQuery, cancelledQuery].filter((query) => !query.isUninitialized);
    return {
      currentData: queries.every((query) => query.currentData) ? combineData(queries) : undefined,
      error: queries.find((query) => query.error)?.error,
      isFetching: queries.some((query) => query.isFetching),
      refetch: () => Promise.all(queries.map((query) => query.refetch())),
    };
  }, [openQuery, leasedQuery, cancelledQuery]);
}

/**
 * Subscribes to the turns in `stages`. `params` are the other parameters of GET /turns, and `options` go to the
 * query hooks. The open stages share one request, so that all of them are cached for offline use. A closed
 * stage grows without bound, so it pages on its own, newest first unless it is sorted by loss.
 */
export function useBoardQueries(stages, params, options) {
  const openStages = stages.filter((stage) => OPEN_STAGES.includes(stage));
  const openArgument = openStages.length > 0 ? { ...params, stage: openStages, limit: OPEN_PAGE_SIZE } : skipToken;
  const closedParams = { ...params, sort: params.sort === 'loss' ? 'loss' : 'move_out_date', limit: CLOSED_PAGE_SIZE };
  const getClosedArgument = (stage) => (stages.includes(stage) ? { ...closedParams, stage: [stage] } : skipToken);

  return [
    useListTurnsInfiniteQuery(openArgument, options),
    useListTurnsInfiniteQuery(getClosedArgument('leased'), options),
    useListTurnsInfiniteQuery(getClosedArgument('cancelled'), options),
  ];
}

function combineData(queries) {
  return {
    columns: queries.flatMap(listColumns),
    requestedAt: Math.min(...queries.map((query) => query.currentData.pages[0].requestedAt)),
  };
}

function listColumns({ currentData: { pages }, hasNextPage, isFetchingNextPage, fetchNextPage }) {
  // A turn whose sort value changed between two requests can be on both pages.
  const turnsById = new Map(pages.flatMap((page) => page.items).map((turn) => [turn.id, turn]));
  const loadedTurns = [...turnsById.values()];

  return pages[0].stage_totals.map((total) => {
    const turns = loadedTurns.filter((turn) => turn.stage === total.stage);
    const paging = { hasNextPage: hasNextPage && turns.length < total.turn_count, isFetchingNextPage, fetchNextPage };
    return { ...total, turns, paging };
  });
}
