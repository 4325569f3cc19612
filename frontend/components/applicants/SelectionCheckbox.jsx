import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui';

/** Toggles `ids` in a `useSelectedIds` selection. Without `name`, it is labelled "Select all". */
export function SelectionCheckbox({ name, ids, selection }) {
  const { t } = useTranslation();
  if (ids.length === 0) return null;
  const isChecked = ids.every((id) => selection.ids.includes(id));
  return (
    <IconButton
      role="checkbox"
      aria-checked={isChecked}
      label={name ? t('applications:select.one', { name }) : t('applications:select.all')}
      icon={isChecked ? 'checkbox' : 'square-outline'}
      tone={isChecked ? 'brand' : 'edge'}
      onPress={() => selection.toggleIds(ids)}
    />
  );
}
