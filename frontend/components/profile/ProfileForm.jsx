import { completionOf } from '@levelpitch/domain/completion.js';
import { createPatch } from '@levelpitch/domain/inputs/patch.js';
import { getProfileInput } from '@levelpitch/domain/inputs/profile.js';
import { isGuardianProfile } from '@levelpitch/domain/youth.js';
import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../hooks/profiles';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useAccount } from '../../store/session';
import { ConfirmEmailNotice } from '../account/ConfirmEmail';
import { FormBody, useValue } from '../form';
import { navigateBack } from '../layout';
import { GuardianFields } from '../youth/GuardianFields';
import { Completion } from './Completion';
import { ExperienceEditor } from './ExperienceEditor';
import { HighlightFields } from './HighlightFields';
import { ExpectationFields, FootballFields, IdentityFields } from './ProfileFields';

function LiveCompletion({ experience }) {
  return <Completion {...completionOf({ ...useValue(), experience }, useAccount())} />;
}

const ProfessionalFields = ({ profile }) => (
  <>
    <LiveCompletion experience={profile.experience} />
    <ConfirmEmailNotice />
    <FootballFields />
    <IdentityFields />
    <ExpectationFields />
    <ExperienceEditor profile={profile} />
    <HighlightFields />
  </>
);

export function ProfileForm({ profile }) {
  const { t } = useTranslation();
  const update = useUpdateProfile(profile.id);
  const form = useForm({
    schema: getProfileInput(new Date()),
    values: profile,
    onSubmit: (edited) => update(createPatch(profile, edited)),
    successMessage: t('profile:saved'),
    onSuccess: () => navigateBack('/me'),
  });
  useLeaveGuard(form);

  return (
    <FormBody form={form} submitLabel={t('common:save')}>
      {isGuardianProfile(profile) ? <GuardianFields /> : <ProfessionalFields profile={profile} />}
    </FormBody>
  );
}
