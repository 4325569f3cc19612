import { profileInput } from '@levelpitch/domain/inputs/profile.js';
import { useTranslation } from 'react-i18next';
import { useActivateNewActor } from '../../hooks/account';
import { useCreateProfile } from '../../hooks/profiles';
import { useForm } from '../../hooks/useForm';
import { FormBody, SwitchField, TextField } from '../form';
import { RowGroup } from '../ui';
import { CategoryAndRoleFields, CountryField } from '../vocabulary/fields';

const INITIAL_VALUES = {
  category: null,
  role: null,
  alias: '',
  country: null,
  searchable: true,
  anonymous: true,
};

export function NewProfileForm({ children }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: profileInput(new Date()),
    values: INITIAL_VALUES,
    onSubmit: useCreateProfile(),
    onSuccess: useActivateNewActor(({ id }) => `/profiles/${id}/edit`),
  });
  return (
    <FormBody form={form} submitLabel={t('profile:create')}>
      {children}
      <CategoryAndRoleFields />
      <TextField
        name="alias"
        kind="name"
        label={t('profile:field.alias')}
        hint={t('profile:hint.alias')}
      />
      <CountryField />
      <RowGroup>
        <SwitchField
          name="searchable"
          title={t('privacy:searchable.title')}
          hint={t('privacy:searchable.hint')}
        />
        <SwitchField
          name="anonymous"
          title={t('privacy:anonymous.title')}
          hint={t('privacy:anonymous.hint')}
        />
      </RowGroup>
    </FormBody>
  );
}
