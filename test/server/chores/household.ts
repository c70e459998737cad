import { assignChore } from '../../../dev/driver/chores';
import { addChild, startFamily } from '../../../dev/driver/family';
import { awayDaysOf, instancesOf } from '../../../domain/chores/charts';
import { asSeen } from '../../../domain/chores/states';
import { streakOn } from '../../../domain/chores/streak';
import { instancesBetween, latestCharts } from '../../../domain/queries/chores';
import { instanceId, Instances } from '../../../domain/records/chores';
import { newDriver } from '../../support/server';

/** A day of January 2027. The driver starts on Monday the 11th. */
export const jan = date => `2027-01-${String(date).padStart(2, '0')}`;

/** A time on New York's clocks, in epoch milliseconds. */
export const at = (date, time = '10:00') =>
  Date.parse(`${jan(date)}T${time}:00-05:00`);

/** A family with children of these names, and short ways to act in it. The first child is the default. */
export async function household(names = ['Maya'], driver = newDriver()) {
  const family = await startFamily(driver);
  const children = [];
  for (const displayName of names) {
    children.push(await addChild(driver, family, { displayName }));
  }
  const [first] = children;
  const read = () => driver.read(family.familyId);
  const asChild = (name, instance, input = {}) =>
    driver.call(
      children.find(({ id }) => id === instance.childId).signIn,
      name,
      {
        ...asSeen(instance),
        childId: instance.childId,
        ...input,
      },
    );
  const charts = (child = first) => read().list(latestCharts(child.id, 3));

  return {
    driver,
    family,
    children,
    child: first,
    read,
    charts,
    assign: (details = {}, to = children) =>
      assignChore(
        driver,
        family,
        to.map(({ id }) => id),
        details,
      ),
    on: (choreId, day, child = first) =>
      read().get(Instances, instanceId(choreId, child.id, day)),
    all: () => read().list(instancesBetween('2027-01-01', '2027-12-31')),
    /** Sends a tick as a device does: on the instance that it saw, with the time of the tap. */
    sendTick: (instance, tickedAt = driver.world.now(), note = '') =>
      asChild('tickChore', instance, { tickedAt, note }),
    sendNote: (instance, note) => asChild('noteChore', instance, { note }),
    undo: instance => asChild('undoTick', instance),
    /** As the app works it out, from the three latest charts. */
    async streak(today) {
      const latest = await charts();
      return streakOn(today, {
        instances: instancesOf(latest),
        awayDays: awayDaysOf(latest),
        streakBefore: latest.at(-1).streakBefore ?? 0,
      });
    },
  };
}
