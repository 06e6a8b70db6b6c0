import { expect, vi } from 'vitest';

import { requestBoard } from '../testing/app-client';
import { isolatedTest as test } from '../testing/server-fixtures';

/** Resolves with the next board request, which the provider leaves unanswered. */
function interceptBoardRequest(provider) {
  return new Promise((resolve) =>
    provider.setHandler('rail-board', (exchange) => {
      provider.setHandler('rail-board');
      resolve(exchange);
    })
  );
}

test.concurrent(
  'an instance waits for a slow fetch of another, and takes over from a killed one',
  async ({ startInstance, provider }) => {
    const [fetcher, follower] = await Promise.all([
      startInstance(),
      startInstance(),
    ]);

    const slowRequest = interceptBoardRequest(provider);
    const slowBoard = requestBoard(fetcher, 'train-YRK');
    // Longer than a lease that is not renewed.
    setTimeout((await slowRequest).sendValidResponse, 5500);
    expect([
      await requestBoard(follower, 'train-YRK'),
      await slowBoard,
    ]).toEqual(['ok', 'ok']);
    expect(provider.getRequestCount('rail-board')).toBe(1);

    const abandonedRequest = interceptBoardRequest(provider);
    const abandonedBoard = requestBoard(fetcher, 'train-KGX').catch(
      () => 'disconnected'
    );
    await abandonedRequest;
    const board = requestBoard(follower, 'train-KGX');
    await fetcher.kill();
    expect([await board, await abandonedBoard]).toEqual(['ok', 'disconnected']);
    expect(provider.getRequestCount('rail-board')).toBe(3);
  }
);

test.concurrent(
  'SIGTERM lets a running request finish, then exits with status 0',
  async ({ startInstance, provider }) => {
    const instance = await startInstance();
    const providerRequest = interceptBoardRequest(provider);
    const board = requestBoard(instance, 'train-KGX');
    const { sendValidResponse } = await providerRequest;

    instance.child.kill('SIGTERM');
    await vi.waitUntil(
      () => instance.readOutput().includes('Shutting down'),
      7000
    );
    sendValidResponse();
    expect(await board).toBe('ok');
    expect(await instance.exited).toBe(0);
  }
);
