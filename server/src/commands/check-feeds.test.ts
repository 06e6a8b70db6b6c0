import { expect } from 'vitest';

import { test } from '../testing/server-fixtures';
import { startScript } from '../testing/server-process';
import { PROVIDER_NAMES, STUB_API_KEY } from '../testing/stub-provider';

async function runCheck(environment) {
  const script = startScript(new URL('check-feeds.ts', import.meta.url), {
    environment,
  });
  return { exitCode: await script.exited, output: script.readOutput() };
}

test('calls each working provider once', async ({ provider }) => {
  const { exitCode, output } = await runCheck(provider.environment);
  expect(output.match(/^\w+ +ok /gm)).toHaveLength(PROVIDER_NAMES.length);
  expect(PROVIDER_NAMES.map(provider.getRequestCount)).toEqual(
    // Translink's board needs a stop lookup first.
    PROVIDER_NAMES.map((name) => (name === 'translink' ? 2 : 1))
  );
  expect(exitCode).toBe(0);
});

test('says what is wrong with each provider, without its text', async ({
  provider,
}) => {
  provider.setHandler('rail-service', ({ response }) =>
    response.writeHead(401).end(STUB_API_KEY)
  );
  provider.setHandler('siri', ({ response }) => response.writeHead(301).end());
  provider.setHandler('flight', ({ response }) => response.destroy());
  provider.setHandler('journey', ({ response }) =>
    response.end('{"itineraries":[]}')
  );
  const { exitCode, output } = await runCheck({
    ...provider.environment,
    TFL_URL: '',
  });

  expect(output).toMatch(/RAIL_SERVICE +failed .*401\. Check the credentials/);
  expect(output).toMatch(/SIRI +failed .*Redirects are not followed/);
  expect(output).toMatch(/TFL +skipped +TFL_URL is not set/);
  expect(output).toMatch(/FLIGHT +failed .*ECONNRESET/);
  expect(output).toMatch(/JOURNEY +failed .*current timetable/);
  expect(output).not.toContain(STUB_API_KEY);
  expect(exitCode).toBe(1);
});

test('fails when no feed is set', async () => {
  expect(await runCheck({})).toEqual({
    exitCode: 1,
    output: expect.stringContaining('No feed was checked'),
  });
});
