import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Answer } from '../hooks/useAnswer';
import { describeCause } from '../i18n/describeCause';
import { Banner } from './Banner';
import { Loaded } from './Loaded';

interface Props<Data> {
  answer: Answer<Data>;
  /** How many rows to outline while it loads. */
  rows?: number;
  children(data: Data): ReactNode;
}

/** Like Loaded, for a call's answer, whose failure has a cause to show. */
export function Answered<Data>({ answer, ...loaded }: Props<Data>) {
  const { t } = useTranslation();
  return answer.cause ? (
    <Banner
      variant="error"
      title={t('common.loadFailed.title')}
      text={describeCause(answer.cause)}
      action={{ label: t('common.retry'), onPress: answer.retry }}
    />
  ) : (
    <Loaded live={answer} {...loaded} />
  );
}
