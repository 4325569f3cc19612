import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../store/overlays';

/** A multiple selection of at most `limit` ids. */
export function useSelectedIds(limit) {
  const { t } = useTranslation();
  const [ids, setIds] = useState([]);

  /** Selects `targetIds`, or deselects them if all of them are already selected. */
  function toggleIds(targetIds) {
    if (targetIds.every((id) => ids.includes(id))) {
      setIds(ids.filter((id) => !targetIds.includes(id)));
      return;
    }
    const mergedIds = [...new Set([...ids, ...targetIds])];
    if (mergedIds.length > limit) showToast(t('errors:field.too_many', { limit }), 'danger');
    setIds(mergedIds.slice(0, limit));
  }
  return { ids, toggleIds, clearIds: () => setIds([]) };
}
