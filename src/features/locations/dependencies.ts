import type { CoreDependencies } from '@/core/core-dependencies';

export function createLocationsDependencies(_core: CoreDependencies): object {
  return {};
}
