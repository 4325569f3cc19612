import { shortlistInput } from '@levelpitch/domain/inputs/hiring.js';
import { useTranslation } from 'react-i18next';
import { useCreateShortlist } from '../../hooks/shortlists';
import { useForm } from '../../hooks/useForm';
import { FormSheet, TextField } from '../form';

export function ShortlistNameSheet({ title, name, onSubmit, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ schema: shortlistInput, values: { name }, onSubmit, onSuccess: onClose });
  return (
    <FormSheet form={form} title={title} submitLabel={t('common:save')} onClose={onClose}>
      <TextField
        name="name"
        label={t('pages:field.name')}
        placeholder={t('shortlists:nameExample')}
        hint={t('shortlists:private')}
      />
    </FormSheet>
  );
}

export function NewShortlistSheet({ pageId, firstProfileId, name = '', onClose }) {
  const { t } = useTranslation();
  const createShortlist = useCreateShortlist(pageId, firstProfileId);
  return (
    <ShortlistNameSheet
      title={t('shortlists:new')}
      name={name}
      onSubmit={createShortlist}
      onClose={onClose}
    />
  );
}
