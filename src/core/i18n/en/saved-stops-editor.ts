export const savedStopsEditor = {} as const;
