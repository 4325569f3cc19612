import { getProfileInput } from '@levelpitch/domain/inputs/profile.js';
import { HIDDEN_NAME_AND_PHOTO } from '@levelpitch/domain/visibility.js';
import { GUARDIAN_PROFILE } from '@levelpitch/domain/youth.js';
import { useTranslation } from 'react-i18next';
import { useActivateNewActor } from '../../hooks/account';
import { useCreateProfile } from '../../hooks/profiles';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useAccount } from '../../store/session';
import { FormBody } from '../form';
import { CountryField } from '../vocabulary/fields';
import { GuardianAliasField } from './GuardianFields';
import { YouthBanner } from './YouthBanner';

export function NewGuardianForm({ children }) {
  const { t } = useTranslation();
  // The choice offered before an identity check covered only the profiles that existed then.
  const fieldVisibility = useAccount().kycStatus === 'verified' ? HIDDEN_NAME_AND_PHOTO : {};
  const form = useForm({
    schema: getProfileInput(new Date()),
    values: {
      ...GUARDIAN_PROFILE,
      alias: t('youth:form.guardian'),
      country: null,
      fieldVisibility,
    },
    onSubmit: useCreateProfile(),
    onSuccess: useActivateNewActor(() => '/my-youth'),
  });
  useLeaveGuard(form);

  return (
    <FormBody form={form} submitLabel={t('profile:create')}>
      {children}
      <YouthBanner title={t('youth:guardian.title')} message={t('youth:guardian.message')} />
      <GuardianAliasField />
      <CountryField />
    </FormBody>
  );
}
