import { expect, test } from 'vitest';

import { getLanAddress } from './network';

const LOOPBACK = [{ address: '127.0.0.1', family: 'IPv4', internal: true }];

test('the LAN address skips loopback, container, VPN and IPv6 addresses', () => {
  const address = getLanAddress({
    lo: LOOPBACK,
    docker0: [{ address: '198.51.100.1', family: 'IPv4', internal: false }],
    utun3: [{ address: '203.0.113.1', family: 'IPv4', internal: false }],
    wlan0: [
      { address: '2001:db8::1', family: 'IPv6', internal: false },
      { address: '192.0.2.20', family: 'IPv4', internal: false },
    ],
  });

  expect(address).toBe('192.0.2.20');
});

test('a machine without a network gets an error that says what to do', () => {
  expect(() => getLanAddress({ lo: LOOPBACK })).toThrow('Connect to a network');
});
