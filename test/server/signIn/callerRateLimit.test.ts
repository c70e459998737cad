import { newPhone } from '../../../dev/driver/family';
import { MAX_CODES_PER_CALLER_HOURLY } from '../../../domain/calls/signIn';
import { newDriver, refusalOf } from '../../support/server';
import { repeat } from './support';

function requestCodeFrom(driver, ipAddress) {
  driver.address = ipAddress;
  return driver.call(null, 'requestCode', { phone: newPhone() });
}

function exhaustRateLimit(driver, ipAddress) {
  return repeat(MAX_CODES_PER_CALLER_HOURLY, () =>
    requestCodeFrom(driver, ipAddress),
  );
}

test.each([
  ['2001:db8:0:100::1', '2001:db8:0:100::2'],
  ['2001:db8:0:100::1', '2001:0DB8:0:01FF:0:0:0:1'],
  ['192.0.2.1', '::ffff:192.0.2.1'],
])('%s and %s share a rate limit', async (firstAddress, secondAddress) => {
  const driver = newDriver();
  await exhaustRateLimit(driver, firstAddress);

  const refusal = await refusalOf(requestCodeFrom(driver, secondAddress));

  expect(refusal.code).toBe('tooOften');
});

test.each([
  ['2001:db8:0:1ff::1', '2001:db8:0:200::1'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
])(
  '%s and %s have separate rate limits',
  async (firstAddress, secondAddress) => {
    const driver = newDriver();
    await exhaustRateLimit(driver, firstAddress);

    await expect(requestCodeFrom(driver, secondAddress)).resolves.toBeNull();
  },
);
