import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '../../../domain/chores/limits';
import { noteField } from '../../../domain/fields';
import { Button } from '../../components/Button';
import { DiscardSheet } from '../../components/form/DiscardSheet';
import { Field } from '../../components/form/Field';
import { Input } from '../../components/Input';
import { Sheet } from '../../components/Sheet';
import { useWhileMounted } from '../../hooks/useWhileMounted';
import { describeCause } from '../../i18n/describeCause';

const wordsField = noteField(MAX_NOTE_LENGTH);
const TOO_LONG = { code: 'tooLong', params: { max: MAX_NOTE_LENGTH } };

interface Props {
  kind: 'note' | 'reason';
  title: string;
  initial?: string;
  /** Gives the words for a failure, which keeps the sheet open. */
  onSend(words: string): Promise<string | undefined>;
  onClose(): void;
}

/** Takes a child's note on a chore, or a parent's reason for rejecting one. */
export function WordsSheet({
  kind,
  title,
  initial = '',
  onSend,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(initial);
  const [leaving, setLeaving] = useState(false);
  const [status, setStatus] = useState<{ busy?: true; error?: string }>({});
  const close = useWhileMounted(onClose);
  const label = t(`chores.${kind}.label`);

  async function send() {
    const { success, data } = wordsField.safeParse(typed);
    setStatus({ busy: true });
    const error = success ? await onSend(data) : describeCause(TOO_LONG);
    return error ? setStatus({ error }) : close();
  }

  if (leaving) {
    return (
      <DiscardSheet onConfirm={onClose} onClose={() => setLeaving(false)} />
    );
  }
  const leave = typed === initial ? onClose : () => setLeaving(true);
  const button = (
    <Button
      variant={kind === 'reason' ? 'danger' : 'primary'}
      label={t(`chores.${kind}.send`)}
      busy={status.busy}
      onPress={send}
    />
  );
  return (
    <Sheet visible title={title} onClose={leave} footer={button}>
      <Field label={label} hint={t(`chores.${kind}.hint`)} error={status.error}>
        <Input
          multiline
          autoFocus={kind === 'note'}
          icon="message-text-outline"
          label={label}
          value={typed}
          onChangeText={setTyped}
          error={Boolean(status.error)}
        />
      </Field>
    </Sheet>
  );
}
