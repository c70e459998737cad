import { t } from 'i18next';
import type { Request } from '../../../domain/records/requests';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/tones';

const STAGES = {
  pending: { icon: 'clock-outline', tone: 'amber' },
  approved: { icon: 'truck-fast-outline', tone: 'indigo' },
  waitsForMarket: { icon: 'weather-night', tone: 'indigo' },
  fulfilled: { icon: 'check', tone: 'emerald' },
  partly: { icon: 'circle-half-full', tone: 'cyan' },
  rejected: { icon: 'close', tone: 'red' },
  failed: { icon: 'alert-circle-outline', tone: 'red' },
  withdrawn: { icon: 'undo', tone: 'neutral' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function stageOf({
  status,
  waitsUntil,
  filledInPart,
}: Request): keyof typeof STAGES {
  if (waitsUntil !== null) {
    return 'waitsForMarket';
  }
  return filledInPart ? 'partly' : status;
}

/** Where a request stands, as a Tag's props. */
export function progressTag(request: Request) {
  const stage = stageOf(request);
  return { ...STAGES[stage], label: t(`spend.progress.${stage}`) };
}

/** What happened to the money, where the tag does not say it all. */
export function progressStory(
  request: Request,
  formatInstant: (instant: number) => string,
) {
  const { kind, amountCents, filledCents, reason, waitsUntil } = request;
  const sale = kind === 'stock_sell';
  const facts = {
    amountCents,
    filledCents,
    restCents: amountCents - (filledCents ?? 0),
    area: request.toArea ?? request.fromArea,
    name: request.decidedBy?.name,
    reason,
    when: waitsUntil && formatInstant(waitsUntil),
  };
  switch (stageOf(request)) {
    case 'approved':
      return t(
        request.byParent ? 'spend.story.parentSale' : 'spend.story.ordered',
        facts,
      );
    case 'waitsForMarket':
      return t('spend.story.opens', facts);
    case 'partly':
      return t(
        sale ? 'spend.story.partlySold' : 'spend.story.partlyBought',
        facts,
      );
    case 'fulfilled':
      return t(
        `spend.story.done.${request.byParent ? 'byParent' : kind}`,
        facts,
      );
    case 'rejected':
      return t(reason ? 'spend.story.saidWhy' : 'spend.story.saidNo', facts);
    case 'failed':
      return t(sale ? 'spend.story.unsold' : 'spend.story.refunded', facts);
  }
}
