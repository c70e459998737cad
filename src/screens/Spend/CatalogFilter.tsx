import { useTranslation } from 'react-i18next';
import { MAX_SEARCH_LENGTH } from '../../../domain/calls/invest';
import { ChipGroup } from '../../components/ChipGroup';
import { SearchField } from '../../components/SearchField';
import { iconOfCategory } from './iconOfCategory';
import type { CatalogChoice } from './useCatalogFilter';

interface Props {
  label: string;
  categories: string[];
  choice: CatalogChoice;
  onChange(choice: CatalogChoice): void;
}

export function CatalogFilter({ label, categories, choice, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <SearchField
        label={label}
        maxLength={MAX_SEARCH_LENGTH}
        value={choice.text}
        onChange={text => onChange({ ...choice, text })}
      />
      {categories.length > 1 && (
        <ChipGroup
          scroll
          label={t('spend.hub.categories')}
          options={[
            { value: null, label: t('spend.hub.all') },
            ...categories.map(value => ({
              value,
              label: value,
              icon: iconOfCategory(value),
            })),
          ]}
          value={choice.category}
          onChange={(category: string | null) =>
            onChange({ ...choice, category })
          }
        />
      )}
    </>
  );
}
