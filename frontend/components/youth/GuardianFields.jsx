import { useTranslation } from 'react-i18next';
import { TextField } from '../form';
import { VisibilityField } from '../privacy/Visibility';
import { NameAndPhotoFields } from '../profile/ProfileFields';
import { CountryField } from '../vocabulary/fields';
import { YouthBanner } from './YouthBanner';

export function GuardianAliasField() {
  const { t } = useTranslation();
  return (
    <TextField
      name="alias"
      kind="name"
      label={t('profile:field.alias')}
      hint={t('youth:guardian.aliasHint')}
    />
  );
}

/** The fields of Edit profile for a guardian, who has no job to describe. */
export function GuardianFields() {
  const { t } = useTranslation();
  return (
    <>
      <YouthBanner title={t('youth:guardian.title')} message={t('youth:guardian.exposure')} />
      <GuardianAliasField />
      <CountryField aside={<VisibilityField field="country" />} />
      <NameAndPhotoFields nameHint={t('youth:guardian.realNameHint')} />
    </>
  );
}
