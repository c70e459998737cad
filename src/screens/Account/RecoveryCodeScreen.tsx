import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { spacedCode } from '../../../domain/codes';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CallButton } from '../../components/CallButton';
import { CodeDisplay } from '../../components/CodeDisplay';
import { Intro } from '../../components/Intro';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useCall } from '../../hooks/useCall';
import { useParents } from '../../hooks/useParents';
import { usePlatform } from '../../hooks/usePlatform';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';

function NewCode({ code }: { code: string }) {
  const { t } = useTranslation();
  const { copy } = usePlatform();
  const toast = useToast();
  return (
    <Stack>
      <CodeDisplay label={t('account.recovery.yours')} code={code} />
      <Button
        variant="quiet"
        icon="content-copy"
        label={t('account.recovery.copy')}
        onPress={() => {
          copy(spacedCode(code));
          toast.show(t('account.recovery.copied'));
        }}
      />
    </Stack>
  );
}

export default function RecoveryCodeScreen({
  navigation,
}: ScreenProps<'RecoveryCode'>) {
  const { t } = useTranslation();
  const create = useCall('createRecoveryCode');
  const hasOne = useParents().data?.me.recovery === 'saved';
  const [code, setCode] = useState<string>();

  async function makeCode() {
    const outcome = await create.run({});
    if (outcome.ok) {
      setCode(outcome.result.recoveryCode);
    }
  }

  const footer = code ? (
    <Button label={t('account.recovery.kept')} onPress={navigation.goBack} />
  ) : (
    <CallButton
      label={t(`account.recovery.${hasOne ? 'replace' : 'make'}`)}
      busy={create.busy}
      error={create.error}
      onPress={makeCode}
    />
  );
  return (
    <Screen title={t('account.rows.RecoveryCode.title')} footer={footer}>
      <Intro icon="lifebuoy" tone="amber" text={t('account.recovery.text')} />
      {code && <NewCode code={code} />}
      {hasOne && !code && !create.busy && (
        <Banner variant="success" text={t('account.recovery.replaces')} />
      )}
      <Banner
        variant="warn"
        icon="pencil"
        title={t('account.recovery.once')}
        text={t('account.recovery.keepSafe')}
      />
    </Screen>
  );
}
