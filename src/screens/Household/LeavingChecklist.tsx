import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { childChecks, familyChecks } from '../../../domain/household/obstacles';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { ExportRow } from './ExportRow';
import { ObstacleList } from './ObstacleList';
import { useObstacles } from './useObstacles';

interface Props {
  title: string;
  intro: string;
  /** One part for each child who is leaving. A part with no child is the family's own. */
  parts: { title: string; childId?: string }[];
  renderConfirm(onClose: () => void): ReactNode;
}

/** A screen that lists what stands in the way of a deletion, and offers it once nothing does. */
export function LeavingChecklist({
  title,
  intro,
  parts,
  renderConfirm,
}: Props) {
  const { t } = useTranslation();
  const offline = useOfflineReason();
  const [confirming, setConfirming] = useState(false);
  const live = useObstacles(
    parts.flatMap(({ childId }) =>
      childId ? childChecks(childId) : familyChecks(),
    ),
  );
  const count = live.data?.length;
  const footer = (
    <Button
      variant="danger"
      label={title}
      disabled={count !== 0}
      disabledReason={count ? t('household.leaving.left', { count }) : offline}
      onPress={() => setConfirming(true)}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      {count !== 0 && <Banner icon="format-list-checks" text={intro} />}
      <Loaded live={live}>
        {obstacles =>
          parts.map(part => (
            <ObstacleList
              key={part.childId ?? 'family'}
              title={part.title}
              obstacles={obstacles.filter(one => one.childId === part.childId)}
            />
          ))
        }
      </Loaded>
      <Card variant="list">
        <ExportRow hint={t('household.leaving.exportFirst')} />
      </Card>
      {confirming && renderConfirm(() => setConfirming(false))}
    </Screen>
  );
}
