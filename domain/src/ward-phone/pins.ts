import { ref, string } from 'yup';
import { password } from '../accounts/index.ts';
import { record } from '../core/index.ts';
import { message } from '../text/index.ts';

export const PIN_LENGTH = 6;
export const PIN_TRIES = 5;

const WHOLE_PIN = new RegExp(`^\\d{${PIN_LENGTH}}$`);
const COUNTING = '01234567890 09876543210';
// 123123, 123321 and 112233.
const ECHOES = [/^(...)\1$/, /^(.)(.)(.)\3\2\1$/, /^(.)\1(.)\2(.)\3$/];
const KEYPAD_SHAPES = [
  '147258',
  '258369',
  '159753',
  '159357',
  '789456',
  '123654',
];

export function isObviousPin(pin: string): boolean {
  return (
    new Set(pin).size <= 2 ||
    COUNTING.includes(pin) ||
    ECHOES.some(echo => echo.test(pin)) ||
    KEYPAD_SHAPES.includes(pin)
  );
}

const pin = string()
  .defined()
  .matches(WHOLE_PIN, { message: message('accounts.notResetCode') });

export const pinSchema = record({ pin });
export const passwordOnlySchema = record({ password: password.required() });

export const newPinSchema = passwordOnlySchema.shape({
  pin: pin.test({
    message: message('accounts.obviousPin'),
    test: typed => !WHOLE_PIN.test(typed) || !isObviousPin(typed),
  }),
  repeated_pin: string().oneOf([ref('pin')], message('accounts.pinsDiffer')),
});
