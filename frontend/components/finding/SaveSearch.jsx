import { savedSearchInput } from '@levelpitch/domain/inputs/search.js';
import { MAX_LENGTH } from '@levelpitch/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { useSaveSearch } from '../../hooks/finding';
import { useForm } from '../../hooks/useForm';
import { useToggle } from '../../hooks/useToggle';
import { FormSheet, SwitchField, TextField } from '../form';
import { Hint, RowGroup } from '../ui';
import { useSearchLabel } from './useChipLabel';

function SaveSheet({ finder: { list, currentSearch }, onClose }) {
  const { t } = useTranslation();
  const { sort, openingId, ...criteria } = currentSearch;
  const name = useSearchLabel(list, currentSearch).slice(0, MAX_LENGTH.name);
  const form = useForm({
    schema: savedSearchInput,
    values: { name, list, search: criteria, dailyEmail: false },
    onSubmit: useSaveSearch(),
    successMessage: t('finding:save.done'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('finding:save.chip')}
      submitLabel={t('common:save')}
      onClose={onClose}
    >
      <Hint>{t('finding:save.hint')}</Hint>
      <TextField name="name" label={t('finding:save.name')} />
      <RowGroup>
        <SwitchField name="dailyEmail" icon="mail-outline" title={t('finding:save.dailyEmail')} />
      </RowGroup>
    </FormSheet>
  );
}

export function SaveSearch({ finder, Trigger, label }) {
  const sheet = useToggle();
  return (
    <>
      <Trigger icon="notifications-outline" label={label} onPress={sheet.open} />
      {sheet.isOpen && <SaveSheet finder={finder} onClose={sheet.close} />}
    </>
  );
}
