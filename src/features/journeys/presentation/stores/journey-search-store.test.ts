import { err, ok } from 'neverthrow';
import { expect, it, vi } from 'vitest';

import { AppError } from '@/core/errors/app-error';

import type { FetchJourneys } from '../../domain/journey-query';
import {
  CAMBRIDGE,
  CROSS_LONDON_OPTION,
  NOW,
  READING,
} from '../../testing/journey-fixtures';
import { createJourneySearchStore } from './journey-search-store';

const query = {
  from: READING.id,
  to: CAMBRIDGE.id,
  timeType: 'depart',
} as const;

it('evaluates "now" again on a retry', async () => {
  let now = new Date('2027-01-07T23:58:00Z');
  const fetchJourneys = vi.fn<FetchJourneys>(async () =>
    err(new AppError('offline'))
  );
  const store = createJourneySearchStore({
    query,
    fetchJourneys,
    clock: { getNow: () => now },
  });
  await store.runSearch();
  now = new Date('2027-01-08T00:01:00Z');
  await store.runSearch();
  expect(fetchJourneys.mock.calls.map(([{ time }]) => time)).toEqual([
    '2027-01-07T23:58:00.000Z',
    '2027-01-08T00:01:00.000Z',
  ]);
});

it('drops the failure of a superseded request', async () => {
  let failFirstRequest = () => {};
  const fetchJourneys = vi
    .fn<FetchJourneys>(async () => ok([CROSS_LONDON_OPTION]))
    .mockReturnValueOnce(
      new Promise((resolve) => {
        failFirstRequest = () => resolve(err(new AppError('timeout')));
      })
    );
  const store = createJourneySearchStore({
    query,
    fetchJourneys,
    clock: { getNow: () => NOW },
  });
  const firstSearch = store.runSearch();
  await store.runSearch();
  failFirstRequest();
  await firstSearch;
  expect(store.getState()).toMatchObject({
    status: 'ready',
    options: [CROSS_LONDON_OPTION],
  });
});
