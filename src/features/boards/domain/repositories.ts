import type {
  Board,
  BoardQuery,
  Service,
  ServiceQuery,
} from '@rightaway/contract';

import type { AppResult } from '@/core/errors/app-error';

import type { BoardSnapshot } from './board-snapshot';

export interface DepartureRepository {
  readonly fetchBoard: (
    query: BoardQuery,
    options: { readonly isForced: boolean }
  ) => Promise<AppResult<Board>>;
  readonly fetchService: (
    query: ServiceQuery,
    options: { readonly isForced: boolean }
  ) => Promise<AppResult<Service>>;
}

export interface BoardCache {
  readonly readSnapshot: (
    boardKey: string
  ) => Promise<BoardSnapshot | undefined>;
  readonly writeSnapshot: (
    boardKey: string,
    snapshot: BoardSnapshot
  ) => Promise<void>;
}

export function getBoardKey({
  locationId,
  callingPointCode,
}: Omit<BoardQuery, 'mode'>): string {
  return callingPointCode ? `${locationId}:${callingPointCode}` : locationId;
}
