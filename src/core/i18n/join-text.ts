type TextPart = string | undefined | false;

/** Joins the present parts of a line: "BA 117 · T5 · Boarding". */
export function joinDetails(parts: readonly TextPart[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the present parts into one sentence for a screen reader. */
export function joinSpokenParts(parts: readonly TextPart[]): string {
  return parts.filter(Boolean).join(', ');
}
