import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { CallButton } from '../../components/CallButton';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Explainer } from './Explainer';
import { activityFile, recordsFile } from './exportFiles';
import { useExport } from './useExport';

const FILES = {
  activity: { build: activityFile, icon: 'file-table', tone: 'emerald' },
  records: { build: recordsFile, icon: 'folder-account', tone: 'indigo' },
} as const;

function ExportCard({ file }: { file: keyof typeof FILES }) {
  const { t } = useTranslation();
  const { build, ...look } = FILES[file];
  const { busy, error, start } = useExport(build);
  return (
    <Explainer
      {...look}
      title={t(`household.export.${file}.title`)}
      text={t(`household.export.${file}.text`)}
    >
      <CallButton
        error={error}
        variant="secondary"
        icon="download"
        label={
          busy
            ? t('household.export.busy')
            : t(`household.export.${file}.action`)
        }
        busy={busy}
        onPress={start}
      />
    </Explainer>
  );
}

export default function ExportScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('household.export.title')}>
      <Stack>
        <ExportCard file="activity" />
        <ExportCard file="records" />
        <Banner icon="shield-lock" text={t('household.export.care')} />
      </Stack>
    </Screen>
  );
}
