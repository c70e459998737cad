import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../domain/phone';
import { familyDevices } from '../../../domain/queries/devices';
import type { Parent } from '../../../domain/records/family';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { CallButton } from '../../components/CallButton';
import { Card } from '../../components/Card';
import { Intro } from '../../components/Intro';
import { Loaded } from '../../components/Loaded';
import { RowContent } from '../../components/RowContent';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useLive } from '../../hooks/useLive';
import { useParents } from '../../hooks/useParents';
import { useSession } from '../../hooks/useSession';
import { AccessRow } from './AccessRow';
import { FoundPhoneSheet } from './FoundPhoneSheet';
import { ReportLostSheet } from './ReportLostSheet';

function PhoneCard({ parent }: { parent: Parent }) {
  const { t } = useTranslation();
  const { deviceId } = useSession();
  const [sheet, setSheet] = useState<'report' | 'found'>();
  const { id, displayName: name, phone, phoneLostAt } = parent;
  const elsewhere = useLive(familyDevices()).data?.filter(
    device => device.userIds.includes(id) && device.id !== deviceId,
  );
  const title = t('account.lost.phoneOf', { name });
  const action = phoneLostAt ? 'found' : 'report';
  const close = () => setSheet(undefined);
  return (
    <Card accessibilityLabel={title}>
      <RowContent
        dense
        leading={<Avatar id={id} name={name} size={48} />}
        title={title}
        description={formatPhone(phone)}
      />
      {phoneLostAt !== null && (
        <Banner
          variant="warn"
          icon="cellphone-off"
          title={t('account.lost.marked')}
          text={t('account.lost.meanwhile')}
        />
      )}
      <CallButton
        variant="secondary"
        tone={phoneLostAt ? 'emerald' : 'red'}
        label={t(`account.lost.${action}.label`)}
        busy={sheet === 'report' && !elsewhere}
        onPress={() => setSheet(action)}
      />
      {sheet === 'report' && elsewhere && (
        <ReportLostSheet parent={parent} devices={elsewhere} onClose={close} />
      )}
      {sheet === 'found' && <FoundPhoneSheet parent={parent} onClose={close} />}
    </Card>
  );
}

export default function LostPhoneScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.rows.LostPhone.title')}>
      <Intro icon="cellphone-off" tone="red" text={t('account.lost.text')} />
      <Loaded live={useParents()} rows={2}>
        {({ me, all }) => (
          <>
            {all.map(parent => (
              <PhoneCard key={parent.id} parent={parent} />
            ))}
            {me.phoneLostAt !== null && (
              <Section
                title={t('account.lost.next')}
                hint={t('account.lost.nextHint')}
              >
                <Card variant="list">
                  <AccessRow to="RecoveryCode" />
                  <AccessRow to="ChangePhone" />
                </Card>
              </Section>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
