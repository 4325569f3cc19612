import { getNewYouthInput } from '@levelpitch/domain/inputs/youth.js';
import { isVerifiedClub } from '@levelpitch/domain/pages.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useOwnProfile } from '../../hooks/profiles';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useCreateYouth, useRepresentative } from '../../hooks/youth';
import { useAccount } from '../../store/session';
import { CheckField, ChoiceField, FormBody, useSetValues, useValue } from '../form';
import { Hint, RowGroup, Section } from '../ui';
import { YouthBanner } from './YouthBanner';
import { YouthFields, YouthPreview } from './YouthFields';

const ALIAS_PLACEHOLDER = 'Y-••••••';

const INITIAL_VALUES = {
  birthYear: null,
  positions: [],
  level: null,
  game: null,
  metrics: { heightCm: null, dominantFoot: null, sprint30mSec: null },
  relation: 'guardian',
  academyPageId: null,
  consent: false,
};

/** Renders nothing unless the account is a member of a verified club. */
function RelationField() {
  const { t } = useTranslation();
  const setValues = useSetValues();
  const clubs = useAccount().actors.filter(isVerifiedClub);
  if (clubs.length === 0) return null;

  return (
    <ChoiceField
      name="academyPageId"
      label={t('youth:form.relation')}
      options={[
        { value: null, label: t('youth:form.guardian') },
        ...clubs.map(({ id, name }) => ({ value: id, label: t('youth:form.academy', { name }) })),
      ]}
      onChanged={(pageId) =>
        setValues({ relation: pageId ? 'academy' : 'guardian', consent: false })
      }
    />
  );
}

function ConsentField() {
  const { t } = useTranslation();
  return <CheckField name="consent" label={t(`youth:form.consent.${useValue('relation')}`)} />;
}

function RepresentativeHint() {
  const { t } = useTranslation();
  const { name } = useRepresentative(useValue('relation'));
  return <Hint>{t('youth:form.representedBy', { name })}</Hint>;
}

export function NewYouthForm() {
  const { t } = useTranslation();
  const country = useOwnProfile().data?.country ?? null;
  const form = useForm({
    schema: getNewYouthInput(new Date()),
    values: { ...INITIAL_VALUES, country },
    onSubmit: useCreateYouth(),
    successMessage: t('youth:form.added'),
    onSuccess: () => router.dismissTo('/my-youth'),
  });
  useLeaveGuard(form);

  return (
    <FormBody form={form} submitLabel={t('youth:form.submit')}>
      <YouthBanner title={t('youth:banner.title')} message={t('youth:form.lead')} />
      <YouthFields />
      <YouthPreview alias={ALIAS_PLACEHOLDER} />
      <Section title={t('youth:form.consent.title')}>
        <RelationField />
        <RowGroup>
          <ConsentField />
        </RowGroup>
        <RepresentativeHint />
      </Section>
    </FormBody>
  );
}
