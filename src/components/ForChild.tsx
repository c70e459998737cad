import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { familyChildren } from '../../domain/queries/family';
import type { Child } from '../../domain/records/family';
import { useChild } from '../hooks/useFamily';
import { useLive } from '../hooks/useLive';
import { useIsParent, useSession } from '../hooks/useSession';
import { ChildPicker } from './ChildPicker';
import { Loaded } from './Loaded';
import { NoChildren } from './NoChildren';
import { Screen } from './Screen';

export interface ChildFormProps {
  title: string;
  child: Child;
  /** Lets a parent choose another child, keeping what was typed. */
  picker: ReactNode;
}

interface Props {
  title: string;
  childId: string | undefined;
  Form: ComponentType<ChildFormProps>;
}

/** A screen about one child's money: a child's own, or whichever child a parent picks. */
export function ForChild({ title, childId, Form }: Props) {
  const { t } = useTranslation();
  const isParent = useIsParent();
  const [pickedId, pick] = useState(useSession().childId ?? childId);
  const [oldest] = useLive(isParent ? familyChildren() : null).data ?? [];
  const child = useChild(pickedId ?? oldest?.id ?? '');
  if (child.data) {
    const picker = isParent && (
      <ChildPicker value={child.data.id} onChange={pick} />
    );
    return <Form title={title} child={child.data} picker={picker} />;
  }
  return (
    <Screen title={title}>
      <Loaded live={child}>
        {() => <NoChildren hint={t('money.noChild')} />}
      </Loaded>
    </Screen>
  );
}
