import { useTranslation } from 'react-i18next';
import { paydayOf } from '../../../domain/chores/states';
import { FieldError } from '../../components/form/FieldError';
import { Tag } from '../../components/Tag';
import { Text, type TextProps } from '../../components/Text';
import { useFamily } from '../../hooks/useFamily';
import { useOnline } from '../../hooks/useOnline';
import { describeCause } from '../../i18n/describeCause';
import type { ShownInstance } from '../../store/withTicks';
import { STATUS_LOOKS } from './StatusMark';

interface Props extends Pick<TextProps, 'align'> {
  instance: ShownInstance;
}

/** Where a chore stands, in words, with what the child and the parent said about it. */
export function ChoreState({ instance, align }: Props) {
  const { t } = useTranslation();
  const payday = paydayOf(instance, useFamily().nextBuild);
  const { status, dueTime, note, reason, unsent, refusal } = instance;
  const isPaid = instance.valueCents > 0;
  const line = { variant: 'caption', align } as const;
  return (
    <>
      <Text {...line} tone={STATUS_LOOKS[status].tone}>
        {status === 'open' && dueTime
          ? t('chores.dueBy', { dueTime })
          : t(`chores.state.${status}`, {
              payday,
              context: isPaid ? undefined : 'unpaid',
            })}
      </Text>
      {note ? (
        <Text {...line}>{t('chores.quote', { words: note })}</Text>
      ) : null}
      {reason ? (
        <Text {...line}>{t('chores.parentSaid', { reason })}</Text>
      ) : null}
      {unsent && <UnsentTag />}
      <FieldError text={refusal && describeCause(refusal)} />
    </>
  );
}

/** Online, a tick is sent too soon for this to be worth a flicker. */
function UnsentTag() {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Tag icon="cloud-upload-outline" label={t('chores.today.unsent')} />
  );
}
