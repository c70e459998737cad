import { useTranslation } from 'react-i18next';
import { useChildren } from '../hooks/useFamily';
import { ChipGroup } from './ChipGroup';

interface Props {
  value: string | undefined;
  onChange(childId: string): void;
}

/** For parents. A family with one child has nothing to pick. */
export function ChildPicker(props: Props) {
  const { t } = useTranslation();
  const options = (useChildren().data ?? []).map(child => ({
    value: child.id,
    label: child.displayName,
  }));
  return options.length > 1 ? (
    <ChipGroup label={t('common.who')} options={options} {...props} />
  ) : null;
}
