import {
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import { GiftCodes, type GiftCard } from '../../../domain/records/giftCards';
import type { Reader } from '../core/reader';
import type { Work } from '../core/work';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** Each card has a key of its own, so a code copied to another record cannot be read there. */
const keyFor = ({ world, familyId }: Reader, giftCardId: string) =>
  Buffer.from(
    hkdfSync('sha256', world.secrets.giftCodeKey, familyId, giftCardId, 32),
  );

export function storeCode(work: Work, { id, childId }: GiftCard, code: string) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, keyFor(work, id), iv);
  const sealed = [iv, cipher.update(code), cipher.final(), cipher.getAuthTag()];
  const codeEncrypted = Buffer.concat(sealed).toString('base64');
  work.add(GiftCodes, { id, childId, codeEncrypted });
}

/** The code is as good as cash: give it only in a call's answer, never to anything that is stored. */
export async function readCode(reader: Reader, giftCardId: string) {
  const { codeEncrypted } = await reader.need(GiftCodes, giftCardId);
  const sealed = Buffer.from(codeEncrypted, 'base64');
  const decipher = createDecipheriv(
    CIPHER,
    keyFor(reader, giftCardId),
    sealed.subarray(0, IV_BYTES),
  ).setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]).toString();
}
