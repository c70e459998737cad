import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Parent } from '../../../domain/records/family';
import { Card } from '../../components/Card';
import { ConfirmCall } from '../../components/ConfirmCall';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../hooks/useToast';

const ACTIONS = [
  { call: 'handOverOwnership', icon: 'crown', tone: 'amber' },
  { call: 'removeCoParent', icon: 'account-remove', tone: 'red' },
] as const;

/** What the owner can do about their co-parent. */
export function CoParentActions({ coParent }: { coParent: Parent }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [asking, setAsking] = useState<(typeof ACTIONS)[number]['call']>();
  const { id: parentId, displayName: name } = coParent;
  return (
    <>
      <Card variant="list">
        {ACTIONS.map(({ call, ...look }) => (
          <ListRow
            key={call}
            {...look}
            title={t(`family.${call}.label`, { name })}
            description={t(`family.${call}.hint`)}
            onPress={() => setAsking(call)}
          />
        ))}
      </Card>
      {asking && (
        <ConfirmCall
          danger={asking === 'removeCoParent'}
          name={asking}
          input={{ parentId }}
          title={t(`family.${asking}.question`, { name })}
          text={t(`family.${asking}.text`, { name })}
          confirmLabel={t(`family.${asking}.confirm`)}
          onDone={() => toast.show(t(`family.${asking}.done`, { name }))}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}
