import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form/Field';
import { IconPicker } from '../../components/IconPicker';

const PICTURES = [
  'star',
  'bike',
  'teddy-bear',
  'toy-brick',
  'gamepad-variant',
  'book-open-variant',
  'soccer',
  'skateboard',
  'palette',
  'guitar-acoustic',
  'headphones',
  'cellphone',
  'laptop',
  'shoe-sneaker',
  'paw',
  'airplane',
  'car',
  'gift',
] as const;

interface Props {
  value: string;
  onChange(icon: string, name: string): void;
}

export function GoalPictureField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const label = t('goals.form.picture');
  return (
    <Field label={label}>
      <IconPicker
        label={label}
        options={PICTURES.map(icon => ({
          value: icon,
          label: t(`goals.pictures.${icon}`),
        }))}
        value={value}
        onChange={icon => onChange(icon, t(`goals.pictures.${icon}`))}
      />
    </Field>
  );
}
