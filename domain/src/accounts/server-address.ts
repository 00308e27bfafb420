import type { Schema } from 'yup';
import { record, text } from '../core/index.ts';
import { message } from '../text/index.ts';

// React Native's URL class neither parses nor rejects as a browser's does.
const ADDRESS =
  /^(?:(https?):\/\/)?((?:[a-z\d-]+(?:\.[a-z\d-]+)*|\[[\da-f:]+\])(?::\d{1,5})?)(?:[/?#]\S*)?$/;

/** The origin in an address as people paste it: with no scheme, or a whole link. */
function originOf(typed: string): string | undefined {
  const [, scheme = 'https', host] = ADDRESS.exec(typed.toLowerCase()) ?? [];
  return host && `${scheme}://${host}`;
}

export function serverAddressSchema({
  allowsHttp,
}: {
  allowsHttp: boolean;
}): Schema<{ address: string }> {
  return record({
    address: text(2000)
      .transform((typed: string) => originOf(typed) ?? typed)
      .required()
      .test(
        'address',
        message('accounts.notServerAddress'),
        address => originOf(address) !== undefined,
      )
      .test(
        'secure',
        message('core.notAddress', { scheme: 'https://' }),
        address => allowsHttp || !address.startsWith('http:'),
      ),
  });
}
