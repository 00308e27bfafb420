import { expect, test } from 'vitest';
import { validate } from '../core/index.ts';
import { serverAddressSchema } from './server-address.ts';

function read(address, allowsHttp = false) {
  const result = validate(serverAddressSchema({ allowsHttp }), { address });
  return result.ok ? result.value.address : result.problems.address.key;
}

test.each([
  ['care.example.my', 'https://care.example.my'],
  [' HTTPS://Care.Example.my/ ', 'https://care.example.my'],
  ['care.example.my/app/', 'https://care.example.my'],
  ['https://care.example.my/app/invitation?code=AB', 'https://care.example.my'],
  ['192.0.2.7:8443/app', 'https://192.0.2.7:8443'],
  ['https://[2001:db8::1]:8443', 'https://[2001:db8::1]:8443'],
  ['', 'core.required'],
  ['http://care.example.my', 'core.notAddress'],
  ['ftp://care.example.my', 'accounts.notServerAddress'],
  ['siti@example.my', 'accounts.notServerAddress'],
  ['https://care.example.my@other.example', 'accounts.notServerAddress'],
  ['seri kenanga', 'accounts.notServerAddress'],
])('%j reads as %s', (typed, expected) => {
  expect(read(typed)).toBe(expected);
});

test('a development build may use plain HTTP', () => {
  expect(read('http://localhost:3000/app/', true)).toBe(
    'http://localhost:3000',
  );
});
