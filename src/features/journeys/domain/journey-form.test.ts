import { expect, it } from 'vitest';

import { BANGOR, CAMBRIDGE, NOW, READING } from '../testing/journey-fixtures';
import { validateJourneyForm } from './journey-form';

it.each([
  ['missing_from', { to: CAMBRIDGE }],
  ['missing_to', { from: READING }],
  ['same_station', { from: READING, to: READING }],
  ['northern_ireland', { from: BANGOR }],
  ['northern_ireland', { from: READING, to: BANGOR }],
])('reports %s', (problem, endpoints) => {
  const result = validateJourneyForm({ ...endpoints, timeType: 'depart' }, NOW);
  expect(result._unsafeUnwrapErr()).toBe(problem);
});
