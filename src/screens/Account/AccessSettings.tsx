import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../domain/phone';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useParents } from '../../hooks/useParents';
import { AccessRow } from './AccessRow';
import { SignOutSheet } from './SignOutSheet';

/** The sections of Settings on who gets in, and how. */
export function AccessSettings() {
  const { t } = useTranslation();
  const { me, other } = useParents().data ?? {};
  const [signingOut, setSigningOut] = useState(false);
  return (
    <>
      <Section title={t('account.sections.people')}>
        <Card variant="list">
          <AccessRow
            to="Parents"
            status={
              other && t('account.withCoParent', { name: other.displayName })
            }
          />
          <AccessRow to="Devices" />
          <AccessRow to="PairDevice" />
        </Card>
      </Section>
      <Section title={t('account.sections.signIn')}>
        <Card variant="list">
          <AccessRow to="ChangePhone" status={me && formatPhone(me.phone)} />
          <AccessRow
            to="RecoveryCode"
            status={
              me?.recovery === 'saved' ? t('account.recovery.saved') : undefined
            }
          />
          <AccessRow to="LostPhone" />
          <ListRow
            icon="logout"
            tone="neutral"
            title={t('account.signOut.label')}
            onPress={() => setSigningOut(true)}
          />
        </Card>
        {signingOut && <SignOutSheet onClose={() => setSigningOut(false)} />}
      </Section>
    </>
  );
}
