import { expect, test } from 'vitest';
import { Settings } from './settings.ts';

test.each(['', '/', '/app', '/app/'])(
  'links start at the same address when PUBLIC_URL ends in %j',
  ending => {
    const PUBLIC_URL = `https://santun.example.com${ending}`;
    expect(new Settings({ PUBLIC_URL }).publicUrl).toBe(
      'https://santun.example.com',
    );
  },
);

test.each(['true', '*', 'nginx', '10.0.0.1 10.0.0.2'])(
  'TRUSTED_PROXIES=%s is refused by name',
  TRUSTED_PROXIES => {
    expect(() => new Settings({ TRUSTED_PROXIES })).toThrow(
      /^TRUSTED_PROXIES: /,
    );
  },
);

test('TRUSTED_PROXIES takes addresses, ranges and named ranges', () => {
  const TRUSTED_PROXIES = 'loopback, 10.0.0.0/8,fd00::1, uniquelocal';
  expect(new Settings({ TRUSTED_PROXIES }).trustedProxies).toBe(
    TRUSTED_PROXIES,
  );
});
