import { askToDonate } from '../../../dev/driver/spend';
import { givingOf } from '../../../domain/queries/giving';
import { refusalOf } from '../../support/server';
import { childWith } from './scene';

test('gifts come from Share alone, and add up by charity', async () => {
  const { driver, child, approve, balances, read } = await childWith({
    save: 900,
    share: 700,
    spend: 900,
  });
  await approve(askToDonate(driver, child, 100));
  await approve(askToDonate(driver, child, 200, 'acornfolk'));
  await approve(askToDonate(driver, child, 400));

  expect(await balances()).toEqual({ save: 900, share: 0, spend: 900 });
  expect(await read().list(givingOf(child.id))).toMatchObject([
    {
      donations: 3,
      charities: [
        { name: 'Whiskerwick Rescue', totalCents: 500 },
        { name: 'Acornfolk Forests', totalCents: 200 },
      ],
    },
  ]);
  expect((await refusalOf(askToDonate(driver, child, 100))).code).toBe(
    'insufficientArea',
  );
  expect(
    (await refusalOf(askToDonate(driver, child, 100, 'nobody'))).code,
  ).toBe('notFound');
});
