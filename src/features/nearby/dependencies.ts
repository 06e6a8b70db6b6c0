import type { CoreDependencies } from '@/core/core-dependencies';

export function createNearbyDependencies(_core: CoreDependencies): object {
  return {};
}
