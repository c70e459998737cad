import type { WebhookRequest } from '../../functions/src/gateways/webhook';
import type { Run } from './run';

interface Letter {
  webhook: string;
  request: WebhookRequest;
}

/** The issuer waits for this one's answer, so it cannot be put off. */
const ANSWERED_AT_ONCE = 'cardAuthorization';

/** Stands between the vendors and the backend, to delay, repeat and reorder their webhooks. */
export function interceptMail(run: Run) {
  const { driver } = run;
  const { deliver } = driver;
  const sent: Letter[] = [];
  const waiting: Letter[] = [];

  driver.deliver = async (webhook, request) => {
    if (webhook === ANSWERED_AT_ONCE) {
      return deliver(webhook, request);
    }
    sent.push({ webhook, request });
    waiting.push({ webhook, request });
    return { status: 200 };
  };

  /** Whether the vendor is done with it. Like a real one, it tries again after an error. */
  async function attempt({ webhook, request }: Letter) {
    if (run.strikes('late webhook', 25)) {
      return false;
    }
    const answered = await deliver(webhook, request).then(
      ({ status }) => status < 500,
      () => false,
    );
    run.note('vendor', `webhook ${webhook}`, [answered, request.rawBody]);
    return answered && !run.strikes('repeated webhook', 25);
  }

  return {
    waiting,
    /** What a vendor has told us, whether or not it arrived. */
    sentTo: (name: string) =>
      sent
        .filter(({ webhook }) => webhook === name)
        .map(({ request }) => JSON.parse(request.rawBody)),
    async deliverWaiting() {
      for (const letter of run.dice.shuffle(waiting.splice(0))) {
        if (!(await attempt(letter))) {
          waiting.push(letter);
        }
      }
    },
  };
}

export type Mail = ReturnType<typeof interceptMail>;
