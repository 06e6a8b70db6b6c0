export const savedStopsEditor = {
  title: 'Saved stops',
  count: (count: number, limit: number): string => `${count} of ${limit} saved`,
  dragHint: 'Drag to reorder',
  reorder: 'Reorder',
  positionOf: (name: string): string => `Position of ${name}`,
  position: (position: number, count: number): string =>
    `${position} of ${count}`,
  moveUp: (name: string): string => `Move ${name} up`,
  moveDown: (name: string): string => `Move ${name} down`,
  rename: (name: string): string => `Rename ${name}`,
  name: 'Name',
  nameHint: 'Leave it empty to use the stop’s own name.',
  delete: (name: string): string => `Delete ${name}`,
  deleted: (name: string): string => `Deleted ${name}`,
  emptyMessage: 'Find a station, bus stop or airport, then tap its star.',
} as const;
