export const rename = {
  lengthLimit: (length: number): string => `Up to ${length} characters.`,
  discardQuestion: 'Discard what you typed?',
  discard: 'Discard',
} as const;
