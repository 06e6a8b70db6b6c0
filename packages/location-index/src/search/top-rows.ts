/** Exceeds every row number, so a score orders by tier and then by row. */
const TIER_FACTOR = 2 ** 32;

export interface RankedRow {
  readonly tier: number;
  readonly row: number;
}

/** The best rows seen so far, each at its best tier. */
export interface TopRows {
  /** Whether `row` at `tier` would be within the limit. */
  readonly isCompetitive: (tier: number, row: number) => boolean;
  readonly addRow: (tier: number, row: number) => void;
  readonly listRows: () => RankedRow[];
}

export function createTopRows(
  limit: number,
  isExcluded: (row: number) => boolean
): TopRows {
  const scores: number[] = [];
  const scoresByRow = new Map<number, number>();
  let scoreThreshold = Infinity;

  return {
    isCompetitive: (tier, row) => tier * TIER_FACTOR + row < scoreThreshold,

    addRow(tier, row) {
      const score = tier * TIER_FACTOR + row;
      if (score >= scoreThreshold) return;
      const previousScore = scoresByRow.get(row) ?? Infinity;
      if (score >= previousScore || isExcluded(row)) return;
      scoresByRow.set(row, score);

      // Insertion sort, which overwrites the row's previous score if present.
      let index = previousScore < Infinity ? scores.indexOf(previousScore) : -1;
      if (index === -1) index = Math.min(scores.length, limit - 1);
      for (; index > 0 && (scores[index - 1] ?? 0) > score; index -= 1) {
        scores[index] = scores[index - 1] ?? 0;
      }
      scores[index] = score;
      scoreThreshold = scores[limit - 1] ?? Infinity;
    },

    listRows: () =>
      scores.map((score) => ({
        tier: Math.floor(score / TIER_FACTOR),
        row: score % TIER_FACTOR,
      })),
  };
}
