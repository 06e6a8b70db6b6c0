import type { Departure } from '@rightaway/contract';
import * as z from 'zod';

export const boardFilterSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('callingPoint'),
    code: z.string(),
    name: z.string(),
  }),
  z.object({ kind: z.literal('routes'), routes: z.array(z.string()) }),
  z.object({ kind: z.literal('terminal'), terminal: z.string() }),
]);
export type BoardFilter = Readonly<z.infer<typeof boardFilterSchema>>;

/** The feed applies a calling point filter, so that kind removes no row here. */
export function applyBoardFilter(
  departures: readonly Departure[],
  filter: BoardFilter | undefined
): readonly Departure[] {
  switch (filter?.kind) {
    case 'routes':
      return departures.filter(
        ({ route }) => route !== undefined && filter.routes.includes(route)
      );
    case 'terminal':
      // A flight without a terminal could leave from the chosen one.
      return departures.filter(
        ({ terminal }) => terminal === undefined || terminal === filter.terminal
      );
    default:
      return departures;
  }
}

export function getCallingPointCode(
  filter: BoardFilter | undefined
): string | undefined {
  return filter?.kind === 'callingPoint' ? filter.code : undefined;
}

/** Returns the distinct values in natural order: 9, 73, 390, N5. */
export function listFilterOptions(
  values: readonly (string | undefined)[]
): string[] {
  const getSortKey = (value: string): string =>
    value.replace(/\d+/g, (digits) => digits.padStart(8, '0'));
  return [...new Set(values)]
    .filter((value) => value !== undefined)
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}
