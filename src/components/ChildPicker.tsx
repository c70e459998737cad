import { useTranslation } from 'react-i18next';
import type { Child } from '../../domain/records/family';
import { useChildren } from '../hooks/useFamily';
import { ChipGroup } from './ChipGroup';

interface Props {
  value: string | undefined;
  onChange(childId: string): void;
}

export const childOptions = (children: readonly Child[] = []) =>
  children.map(({ id, displayName }) => ({ value: id, label: displayName }));

/** For parents. A family with one child has nothing to pick. */
export function ChildPicker(props: Props) {
  const { t } = useTranslation();
  const options = childOptions(useChildren().data);
  return options.length > 1 ? (
    <ChipGroup label={t('common.who')} options={options} {...props} />
  ) : null;
}
