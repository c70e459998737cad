import { useTranslation } from 'react-i18next';
import { familyCalls, INVITE_DAYS } from '../../../domain/calls/family';
import { formatPhone } from '../../../domain/phone';
import {
  INVITE_ID,
  Invites,
  type Invite,
} from '../../../domain/records/family';
import { Button } from '../../components/Button';
import { CallButton } from '../../components/CallButton';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { PhoneField } from '../../components/form/PhoneField';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { RowContent } from '../../components/RowContent';
import { Section } from '../../components/Section';
import { useCall, useOperationId } from '../../hooks/useCall';
import { useNow } from '../../hooks/useClock';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { useRecord } from '../../hooks/useLive';
import { usePlatform } from '../../hooks/usePlatform';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const schema = familyCalls.inviteCoParent.input.pick({ phone: true });

function InviteForm() {
  const { t } = useTranslation();
  const operationId = useOperationId();
  const invite = useCall('inviteCoParent');
  const form = useSchemaForm(schema, { phone: '' });
  const submit = form.submit(({ phone }) => invite.run({ phone, operationId }));
  return (
    <>
      <PhoneField
        control={form.control}
        name="phone"
        autoComplete="off"
        label={t('family.invite.phone')}
        hint={t('family.invite.hint', { days: INVITE_DAYS })}
        onSubmitEditing={submit}
      />
      <CallButton
        error={form.error}
        icon="send"
        label={t('family.invite.submit')}
        busy={invite.busy}
        onPress={submit}
      />
    </>
  );
}

function OpenInvite({ invite }: { invite: Invite }) {
  const { t } = useTranslation();
  const { shareText, reportCrash } = usePlatform();
  const withdraw = useCall('withdrawInvite');
  const facts = {
    phone: formatPhone(invite.phone),
    until: useFormatInstant()(invite.purgeAt),
  };
  return (
    <Card>
      <RowContent
        dense
        icon="email-fast"
        tone="amber"
        title={facts.phone}
        description={t('family.invite.waiting', facts)}
      />
      <ErrorBanner text={withdraw.error} />
      <Row wrap>
        <Button
          grow
          compact
          variant="secondary"
          icon="share-variant"
          label={t('family.invite.share')}
          onPress={() =>
            shareText(t('family.invite.message', facts)).catch(reportCrash)
          }
        />
        <CallButton
          grow
          compact
          variant="secondary"
          tone="red"
          label={t('family.invite.withdraw')}
          busy={withdraw.busy}
          onPress={() => withdraw.run({})}
        />
      </Row>
    </Card>
  );
}

export function CoParentInvite() {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Section title={t('family.invite.title')}>
      <Loaded live={useRecord(Invites, INVITE_ID)} rows={1}>
        {invite =>
          invite && invite.purgeAt > now ? (
            <OpenInvite invite={invite} />
          ) : (
            <InviteForm />
          )
        }
      </Loaded>
    </Section>
  );
}
