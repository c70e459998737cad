import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
  useRoute,
  StackActions,
} from '@react-navigation/native';
import { useState } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { DiscardSheet } from './DiscardSheet';
import type { BoundProps } from './useField';

/** Asks before a screen with unsaved changes is left. Leaving as part of saving asks nothing. */
export function DiscardGuard<Values extends FieldValues, Output>({
  control,
}: Pick<BoundProps<Values, Output>, 'control'>) {
  const navigation = useNavigation();
  const route = useRoute();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control,
  });
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(
    isDirty && !isSubmitting && !isSubmitSuccessful,
    ({ data }) => {
      // The form may lie beneath the screen that wants to leave, where its question could not be seen.
      if (!navigation.isFocused()) {
        navigation.dispatch(StackActions.popTo(route.name, route.params));
      }
      setLeaving(data.action);
    },
  );
  if (!leaving) {
    return null;
  }
  const close = () => setLeaving(undefined);
  return (
    <DiscardSheet
      onClose={close}
      onConfirm={() => {
        close();
        navigation.dispatch(leaving);
      }}
    />
  );
}
