import { newId } from '../../../domain/ids';
import type { SmsGateway } from '../../../functions/src/gateways/sms';
import type { WebhookRequest } from '../../../functions/src/gateways/webhook';
import { eventually, readSigned, type Open } from './shared';

export interface SmsSandbox {
  gateway: SmsGateway;
  /** A test number of the sandbox's own, in E.164. */
  phone: string;
  /** Gives a number that no text can reach. */
  deadNumber(): Promise<string>;
  /** The texts that `phone` has got. */
  received(): Promise<string[]>;
  /** Texts us from `phone`, and gives the webhook that follows. */
  reply(body: string): Promise<WebhookRequest>;
}

const AWKWARD = ' Štěpán’s “pay”: $1 + 50% & more\n👍 ';

export function smsContract(open: Open<SmsSandbox>) {
  it('delivers a text as written, once for each key', async () => {
    const { gateway, phone, received } = await open();
    const text = { key: newId(), to: phone, body: `${newId()}${AWKWARD}.` };
    const last = { key: newId(), to: phone, body: newId() };
    for (const outgoing of [text, text, last]) {
      expect(await gateway.send(outgoing)).toBe('sent');
    }

    await eventually(async () => expect(await received()).toContain(last.body));
    expect((await received()).filter(body => body === text.body)).toHaveLength(
      1,
    );
  });

  it('reads a signed reply as typed, with an id of its own', async () => {
    const { gateway, phone, reply } = await open();
    const body = `Yes${AWKWARD}14`;
    const hear = async () =>
      readSigned(request => gateway.readReply(request), await reply(body));
    const first = await hear();

    expect(first).toEqual({ id: expect.any(String), from: phone, body });
    expect((await hear()).id).not.toBe(first.id);
  });

  it('passes STOP on, and says that the number has opted out until START', async () => {
    const { gateway, phone, reply } = await open();
    const send = () => gateway.send({ key: newId(), to: phone, body: 'Hello' });

    expect(gateway.readReply(await reply('STOP')).body).toBe('STOP');
    expect(await send()).toBe('optedOut');
    await reply('START');
    expect(await send()).toBe('sent');
  });

  it('returns an unreachable number rather than throwing', async () => {
    const { gateway, deadNumber } = await open();
    const text = { key: newId(), to: await deadNumber(), body: 'Hello' };
    expect(await gateway.send(text)).toBe('undeliverable');
  });
}
