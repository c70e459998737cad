import { useTranslation } from 'react-i18next';
import { ConfirmCall } from '../../components/ConfirmCall';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useChildren, useFamily } from '../../hooks/useFamily';
import { useAppDispatch } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { signOut } from '../../store/signIn';
import { LeavingChecklist } from './LeavingChecklist';

export default function DeleteFamilyScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { name } = useFamily();
  const children = useChildren();
  const title = t('household.deleteFamily.title');
  if (!children.data) {
    return (
      <Screen title={title}>
        <Loaded live={children} />
      </Screen>
    );
  }

  function sayGoodbye() {
    toast.show(t('household.deleteFamily.done'));
    dispatch(signOut());
  }

  return (
    <LeavingChecklist
      title={title}
      intro={t('household.deleteFamily.intro')}
      parts={[
        ...children.data.map(child => ({
          title: child.displayName,
          childId: child.id,
        })),
        { title: t('money.familyBalance') },
      ]}
      renderConfirm={onClose => (
        <ConfirmCall
          danger
          name="deleteFamily"
          input={{}}
          title={t('household.deleteFamily.question', { name })}
          text={t('household.deleteFamily.text')}
          confirmLabel={t('household.leaving.confirm')}
          onDone={sayGoodbye}
          onClose={onClose}
        />
      )}
    />
  );
}
