import { getProfileInput } from '@levelpitch/domain/inputs/profile.js';
import { HIDDEN_NAME_AND_PHOTO } from '@levelpitch/domain/visibility.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActivateNewActor } from '../../hooks/account';
import { useCreateProfile } from '../../hooks/profiles';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useAccount } from '../../store/session';
import { FormBody, SwitchField, TextField, useValue } from '../form';
import { RowGroup, SwitchRow } from '../ui';
import { CategoryAndRoleFields, CountryField } from '../vocabulary/fields';

const INITIAL_VALUES = {
  category: null,
  role: null,
  alias: '',
  country: null,
  searchable: true,
  anonymous: true,
};

function HideIdentitySwitch(props) {
  const { t } = useTranslation();
  if (!useValue('anonymous')) return null;
  return (
    <SwitchRow
      title={t('privacy:hideIdentity.title')}
      hint={t('privacy:hideIdentity.hint')}
      {...props}
    />
  );
}

export function NewProfileForm({ children }) {
  const { t } = useTranslation();
  const createProfile = useCreateProfile();
  // The choice offered before an identity check covered only the profiles that existed then.
  const isUnlockable = useAccount().kycStatus === 'verified';
  const [hidesIdentity, setHidesIdentity] = useState(isUnlockable);

  function submitProfile(input) {
    if (!input.anonymous || !hidesIdentity) return createProfile(input);
    const fieldVisibility = { ...input.fieldVisibility, ...HIDDEN_NAME_AND_PHOTO };
    return createProfile({ ...input, fieldVisibility });
  }

  const form = useForm({
    schema: getProfileInput(new Date()),
    values: INITIAL_VALUES,
    onSubmit: submitProfile,
    onSuccess: useActivateNewActor(({ id }) => `/profiles/${id}/edit`),
  });
  useLeaveGuard(form);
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
        {isUnlockable && <HideIdentitySwitch value={hidesIdentity} onChange={setHidesIdentity} />}
      </RowGroup>
    </FormBody>
  );
}
