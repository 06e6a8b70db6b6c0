import {
  findJourneyRequestProblem,
  isTranslinkLocation,
  type JourneyRequest,
  type JourneyRequestProblem,
  type Location,
} from '@rightaway/contract';
import { err, ok, type Result } from 'neverthrow';

import { createJourneyRequest, type JourneyQuery } from './journey-query';

export interface Endpoints {
  readonly from: Location;
  readonly to: Location;
}

export interface JourneyForm extends Partial<Endpoints> {
  /** Absent means now. */
  readonly time?: Date;
  readonly timeType: JourneyRequest['timeType'];
}

export type JourneyFormProblem =
  JourneyRequestProblem | 'missing_from' | 'missing_to' | 'northern_ireland';

export function createJourneyQuery({
  from,
  to,
  time,
  timeType,
}: JourneyForm & Endpoints): JourneyQuery {
  return {
    from: from.id,
    to: to.id,
    timeType,
    ...(time && { time: time.toISOString() }),
  };
}

export function validateJourneyForm(
  form: JourneyForm,
  now: Date
): Result<JourneyForm & Endpoints, JourneyFormProblem> {
  const { from, to } = form;
  if ([from, to].some((station) => station && isTranslinkLocation(station))) {
    return err('northern_ireland');
  }
  if (from === undefined) return err('missing_from');
  if (to === undefined) return err('missing_to');

  const completeForm = { ...form, from, to };
  const request = createJourneyRequest(createJourneyQuery(completeForm), now);
  const problem = findJourneyRequestProblem(request, now);
  return problem ? err(problem) : ok(completeForm);
}
