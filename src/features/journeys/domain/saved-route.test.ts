import { expect, it } from 'vitest';

import { createLocation } from '@/testing/board-fixtures';

import { CAMBRIDGE, NOW, READING } from '../testing/journey-fixtures';
import { createSavedRoute, insertSavedRoute } from './saved-route';

const route = createSavedRoute({ from: READING, to: CAMBRIDGE }, NOW);

function createRoutes(length: number) {
  return Array.from({ length }, (_, index) =>
    createSavedRoute(
      { from: READING, to: createLocation('train', `S${index}`) },
      NOW
    )
  );
}

it('appends a 20th route and refuses a 21st', () => {
  expect(
    insertSavedRoute(createRoutes(19), { route })._unsafeUnwrap()[19]
  ).toBe(route);
  expect(
    insertSavedRoute(createRoutes(20), { route })._unsafeUnwrapErr().messageKey
  ).toBe('savedRouteLimit');
});

it('refuses a duplicate, whatever its label, and accepts the return route', () => {
  const routes = [{ ...route, label: 'Work' }];
  expect(
    insertSavedRoute(routes, { route })._unsafeUnwrapErr().messageKey
  ).toBe('alreadySaved');
  const returnRoute = createSavedRoute({ from: CAMBRIDGE, to: READING }, NOW);
  expect(
    insertSavedRoute(routes, { route: returnRoute })._unsafeUnwrap()
  ).toEqual([...routes, returnRoute]);
});
