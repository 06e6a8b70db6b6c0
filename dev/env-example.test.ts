import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { parseConfig } from '@rightaway/server/config/config';
import { expect, test } from 'vitest';

const FEED_LIMIT_NAME = /_(TTL_SECONDS|REQUEST_LIMIT|PER_SECOND)$/;

const uncommentedExample = parseEnv(
  readFileSync('.env.example', 'utf8').replace(/^# (?=[A-Z_]+=)/gm, '')
);

test('.env.example shows the real defaults', () => {
  expect(parseConfig(uncommentedExample)._unsafeUnwrap()).toEqual(
    parseConfig({})._unsafeUnwrap()
  );
});

test('.env.example lists every server setting', () => {
  const settingNames: string[] = [];
  const recordingEnvironment = new Proxy(
    {},
    {
      get: (_target, name: string) => {
        settingNames.push(name);
        // A provider's other settings are read only when it has a URL.
        return 'https://feed.invalid';
      },
    }
  );

  parseConfig(recordingEnvironment);

  expect(settingNames).toContain('SIRI_PASSWORD');
  expect(
    settingNames.filter(
      (name) => !(name in uncommentedExample || FEED_LIMIT_NAME.test(name))
    )
  ).toEqual([]);
});
