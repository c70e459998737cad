import type { ReactNode } from 'react';
import type { Answer } from '../hooks/useAnswer';
import { describeCause } from '../i18n/describeCause';
import { Loaded } from './Loaded';

interface Props<Data> {
  answer: Answer<Data>;
  /** How many rows to outline while it loads. */
  rows?: number;
  children(data: Data): ReactNode;
}

/** Like Loaded, for a call's answer, whose failure has a cause to show. */
export function Answered<Data>({ answer, ...loaded }: Props<Data>) {
  const reason = answer.cause ? describeCause(answer.cause) : undefined;
  return <Loaded live={answer} reason={reason} {...loaded} />;
}
