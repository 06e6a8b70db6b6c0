import { router } from 'expo-router';

import {
  createJourneyQuery,
  type Endpoints,
  type JourneyForm,
} from '../domain/journey-form';

export function openResults(form: JourneyForm & Endpoints): void {
  router.navigate({
    pathname: '/planner/results',
    params: createJourneyQuery(form),
  });
}
