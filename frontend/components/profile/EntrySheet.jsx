import { getExperienceInput } from '@levelpitch/domain/inputs/profile.js';
import { useTranslation } from 'react-i18next';
import { useSaveEntry } from '../../hooks/profiles';
import { useForm } from '../../hooks/useForm';
import { DateField, FieldPair, FormSheet, TextField } from '../form';
import { Notice } from '../ui';
import { LevelField } from '../vocabulary/fields';

const INITIAL_VALUES = { title: '', organization: '', level: null, fromDate: null, toDate: null };

export function EntrySheet({ profile, entry = INITIAL_VALUES, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: getExperienceInput(new Date()),
    values: entry,
    onSubmit: useSaveEntry(profile.id, entry.id),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('profile:field.experience')}
      submitLabel={t('common:save')}
      onClose={onClose}
    >
      {entry.confirmation && <Notice tone="warning" message={t('profile:entry.editClears')} />}
      <TextField name="title" label={t('profile:entry.title')} />
      <TextField
        name="organization"
        kind="name"
        autoComplete="organization"
        label={t('profile:entry.organization')}
      />
      <LevelField subject={profile.category} />
      <FieldPair>
        <DateField name="fromDate" label={t('profile:entry.from')} />
        <DateField name="toDate" label={t('profile:entry.to')} hint={t('profile:entry.toHint')} />
      </FieldPair>
    </FormSheet>
  );
}
