import type { CoreDependencies } from '@/core/core-dependencies';

export function createJourneysDependencies(_core: CoreDependencies): object {
  return {};
}
