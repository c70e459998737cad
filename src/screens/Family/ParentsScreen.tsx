import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../domain/phone';
import type { Parent } from '../../../domain/records/family';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Intro } from '../../components/Intro';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { useParents, type BothParents } from '../../hooks/useParents';
import { CoParentActions } from './CoParentActions';
import { CoParentInvite } from './CoParentInvite';
import { LeaveFamilySheet } from './LeaveFamilySheet';

function ParentRow({ parent, isMe }: { parent: Parent; isMe: boolean }) {
  const { t } = useTranslation();
  const { id, displayName: name, phone, role } = parent;
  return (
    <ListRow
      leading={<Avatar id={id} name={name} size={48} />}
      title={isMe ? t('family.parents.you', { name }) : name}
      description={formatPhone(phone)}
      accessibilityLabel={name}
    >
      <Tag
        label={t(`family.parents.${role}`)}
        tone={role === 'owner' ? 'amber' : 'indigo'}
      />
    </ListRow>
  );
}

function Choices({ me, other }: BothParents) {
  const { t } = useTranslation();
  const [leaving, setLeaving] = useState(false);
  if (me.role === 'owner') {
    return other ? <CoParentActions coParent={other} /> : <CoParentInvite />;
  }
  return (
    <>
      <Button
        variant="secondary"
        tone="red"
        icon="exit-run"
        label={t('family.leave.label')}
        onPress={() => setLeaving(true)}
      />
      {leaving && <LeaveFamilySheet onClose={() => setLeaving(false)} />}
    </>
  );
}

export default function ParentsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('family.parents.title')}>
      <Intro icon="account-supervisor" text={t('family.parents.text')} />
      <Loaded live={useParents()} rows={2}>
        {parents => (
          <>
            <Card variant="list">
              {parents.all.map(parent => (
                <ParentRow
                  key={parent.id}
                  parent={parent}
                  isMe={parent === parents.me}
                />
              ))}
            </Card>
            <Choices {...parents} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
