import { expect, test } from 'vitest';

import { createBoard, createDeparture } from '@/testing/board-fixtures';

import { createBoardSnapshot, listPlatformChanges } from './board-snapshot';

test.each([
  [['2', '8'], '2', 1],
  [['2', '8', '8'], '2', 1],
  [['2', undefined, '8'], '2', 1],
  [['2', '8', '2'], '8', 2],
  [[undefined, '8'], undefined, 0],
  [['2', undefined, '2'], undefined, 0],
])(
  'after platforms %j the previous platform is %s',
  (platforms, expectedPlatform, expectedChangeCount) => {
    let snapshot = createBoardSnapshot(createBoard([]), undefined);
    let changeCount = 0;
    for (const platform of platforms) {
      const nextSnapshot = createBoardSnapshot(
        createBoard([createDeparture({ platform })]),
        snapshot
      );
      changeCount += listPlatformChanges(nextSnapshot, snapshot).length;
      snapshot = nextSnapshot;
    }
    expect(snapshot.platformRecords['service-1'].previous).toBe(
      expectedPlatform
    );
    expect(changeCount).toBe(expectedChangeCount);
    expect(
      createBoardSnapshot(createBoard([]), snapshot).platformRecords
    ).toEqual({});
  }
);
