import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { deviceChildrenField } from '../../../domain/calls/devices';
import { childOptions } from '../../components/ChildPicker';
import { MultiChoiceField } from '../../components/form/MultiChoiceField';
import { useChildren } from '../../hooks/useFamily';

export const deviceChildrenSchema = z.object({ childIds: deviceChildrenField });

interface Props {
  control: Control<z.infer<typeof deviceChildrenSchema>>;
}

export function DeviceChildrenField({ control }: Props) {
  const { t } = useTranslation();
  const children = useChildren().data ?? [];
  return (
    <MultiChoiceField
      control={control}
      name="childIds"
      label={t('devices.who.label')}
      hint={t('devices.who.hint')}
      options={childOptions(children)}
    />
  );
}
