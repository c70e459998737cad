import Chance from 'chance';
import { compact, isEqual, sortBy } from 'es-toolkit';
import type { CallInput, CallName } from '../../domain/calls';
import { pathOf, type Collection, type Stored } from '../../domain/collections';
import { localDay } from '../../domain/days';
import { cents } from '../../domain/money';
import { Families } from '../../domain/records/family';
import { Refusal } from '../../domain/refusal';
import type { SignIn } from '../../domain/session';
import type { Authorization } from '../../functions/src/gateways/cards';
import type { AddedChild, StartedFamily } from '../driver/family';
import { despiteCollisions } from './collisions';
import type { Run } from './run';

/** The fields that tell records apart without their ids, which differ from run to run. */
const TELLING = ['dueDate', 'createdAt', 'title', 'symbol', 'amountCents'];

/** One simulated family: its people, and what they believe they have done. */
export class Household {
  readonly parents: { phone: string; signIn: SignIn }[];
  readonly children: AddedChild[] = [];
  readonly purchases: Authorization[] = [];
  /** By transaction type, the cents that these people were told had moved. */
  readonly confirmed: Record<string, number> = {};

  constructor(
    readonly run: Run,
    readonly name: string,
    readonly family: StartedFamily,
    readonly dice = new Chance(run.seed, name),
  ) {
    this.parents = [{ phone: family.phone, signIn: family.owner }];
  }

  parent = () => this.dice.pickone(this.parents).signIn;
  child = () => this.dice.pickone(this.children);
  operationId = () => this.dice.hash({ length: 20 });
  amount = (min: number, max: number) => cents(this.dice.integer({ min, max }));

  confirm(type: string, amountCents: number) {
    this.confirmed[type] = (this.confirmed[type] ?? 0) + amountCents;
  }

  async today() {
    const reader = this.run.driver.read(this.family.familyId);
    const { utcOffsets } = await reader.need(Families, this.family.familyId);
    return localDay(utcOffsets, reader.now);
  }

  /** The family's records with these values, shuffled by the seed. */
  async find<T extends Stored>(
    collection: Collection<T>,
    values: Partial<NoInfer<T>> = {},
  ) {
    const { db } = this.run.driver.world;
    const { docs } = await Object.entries(values)
      .reduce(
        (query, [field, value]) => query.where(field, '==', value),
        db.collection(pathOf(collection, this.family.familyId)).limit(500),
      )
      .get();
    const ordered = sortBy(docs, [
      doc => TELLING.map(field => doc.get(field)).join(),
      doc => this.children.findIndex(({ id }) => id === doc.get('childId')),
    ]);
    return this.dice.shuffle(ordered).map(doc => doc.data() as T);
  }

  /** Counts and logs something done outside the app, such as a text or a purchase. */
  did(what: string, details?: unknown) {
    this.run.operations += 1;
    this.run.note(this.name, what, details);
  }

  /** Calls as the app does: with the same input again if the answer is lost. Undefined if refused. */
  async call<N extends CallName>(as: SignIn, name: N, input: CallInput<N>) {
    const { run } = this;
    const send = () =>
      despiteCollisions(() => run.driver.call(as, name, input)).then(
        result => ({ result }),
        error => {
          if (!(error instanceof Refusal)) {
            throw error;
          }
          run.note(this.name, `refused ${error.reason.code}`, name);
          return undefined;
        },
      );
    this.did(`call ${name}`, input);

    const answers = run.races('one call twice at once', 0.2)
      ? await Promise.all([send(), send()])
      : [await send()];
    if (run.strikes('lost answer', 12)) {
      answers.push(await send());
    }

    const [accepted, ...repeats] = compact(answers);
    if (
      'operationId' in input &&
      repeats.some(repeat => !isEqual(repeat, accepted))
    ) {
      throw new Error(`A repeat of ${name} got another result`);
    }
    return accepted;
  }
}
