import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Parents, type Parent } from '../../../domain/records/family';
import { Preferences } from '../../../domain/records/notices';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Loaded } from '../../components/Loaded';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useCall } from '../../hooks/useCall';
import { useRecord } from '../../hooks/useLive';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useParents } from '../../hooks/useParents';
import { useRecords } from '../../hooks/useRecords';
import { expectChange } from '../../store/expectChange';
import { NoticesOffBanner } from '../Home/NoticesOffBanner';

function Switches({ me }: { me: Parent }) {
  const { t } = useTranslation();
  const offline = useOfflineReason();
  const texts = useCall('setMyTexts');
  const preference = useRecord(Preferences, me.id).data;
  const { saveOwn } = useRecords();
  const [unsaved, setUnsaved] = useState<string>();

  const setTexts = (smsOptIn: boolean) =>
    texts.run(
      { smsOptIn },
      { expect: [expectChange(Parents, me, { smsOptIn })] },
    );
  const setNotices = (notices: boolean) =>
    saveOwn(Preferences, { id: me.id, notices }).then(
      () => setUnsaved(undefined),
      () => setUnsaved(t('common.unknownRefusal')),
    );

  return (
    <>
      <ErrorBanner text={texts.error ?? unsaved} />
      <Card variant="list">
        <SwitchRow
          icon="message-text"
          tone="cyan"
          title={t('household.notices.texts')}
          description={
            offline ??
            t(`household.notices.${me.smsOptIn ? 'textsOn' : 'textsOff'}`)
          }
          disabled={Boolean(offline)}
          value={me.smsOptIn}
          onChange={setTexts}
        />
        <SwitchRow
          icon="bell-ring"
          tone="amber"
          title={t('household.notices.push')}
          description={offline ?? t('household.notices.pushHint')}
          disabled={Boolean(offline) || preference === undefined}
          value={preference?.notices ?? true}
          onChange={setNotices}
        />
      </Card>
    </>
  );
}

export function NoticeSettings() {
  const { t } = useTranslation();
  return (
    <Section
      title={t('household.notices.title')}
      hint={t('household.notices.hint')}
    >
      <NoticesOffBanner lasting />
      <Loaded live={useParents()} rows={2}>
        {({ me }) => <Switches me={me} />}
      </Loaded>
    </Section>
  );
}
