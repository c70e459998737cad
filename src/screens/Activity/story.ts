import type { ComponentProps } from 'react';
import type { Actor } from '../../../domain/records/family';
import type { Amount } from '../../components/Amount';
import type { IconName } from '../../components/Icon';
import type { Tag } from '../../components/Tag';
import type { Tone } from '../../theme/tones';

/** An event in words and a picture, for its row and for its details. */
export interface Story {
  icon: IconName;
  tone: Tone;
  title: string;
  /** Missing when the schedule or a provider did it. */
  by?: { actor: Actor; did: 'plain' | 'approved' | 'rejected' | 'ticked' };
  amount: Pick<
    ComponentProps<typeof Amount>,
    'cents' | 'signed' | 'voided' | 'muted'
  >;
  status?: ComponentProps<typeof Tag>;
  notes: string[];
}
