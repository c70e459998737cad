import { useMemo, useState } from 'react';
import { matchesSearch } from '../../../domain/catalogs';
import type { Answer } from '../../hooks/useAnswer';

interface Listed {
  name: string;
  category: string;
  about?: string;
}

export interface CatalogChoice {
  text: string;
  /** Null for every category. */
  category: string | null;
}

const EVERYTHING: CatalogChoice = { text: '', category: null };

/** Narrows a catalog on the device, so that typing shows its result at once. */
export function useCatalogFilter<Item extends Listed>(catalog: Answer<Item[]>) {
  const [choice, onChange] = useState(EVERYTHING);
  const { data: all } = catalog;
  const data = useMemo(
    () =>
      all?.filter(
        ({ name, category, about = '' }) =>
          (choice.category ?? category) === category &&
          matchesSearch(choice.text, name, category, about),
      ),
    [all, choice],
  );
  const categories = [...new Set(all?.map(item => item.category))].sort();
  return {
    offers: { ...catalog, data },
    filter: { choice, categories, onChange },
    showAll: all?.length ? () => onChange(EVERYTHING) : undefined,
  };
}
