import {
  addChild,
  addCoParent,
  signInParent,
  startFamily,
} from '../../../dev/driver/family';
import { newDriver } from '../../support/server';
test('a family starts, and everyone signs in', async () => {
  const driver = newDriver();
  const family = await startFamily(driver);
  const child = await addChild(driver, family);
  const co = await addCoParent(driver, family);
  expect(child.signIn.session.childId).toBe(child.id);
  expect((await signInParent(driver, co.phone)).session.userId).toBe(co.id);
});
