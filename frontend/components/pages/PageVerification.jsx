import { pageVerificationInput } from '@levelpitch/domain/inputs/page.js';
import { useTranslation } from 'react-i18next';
import { useRequestVerification, usePageVerification } from '../../hooks/pages';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useAccount } from '../../store/session';
import { FormBody, TextField } from '../form';
import { Body, Footer, QueryBody } from '../layout';
import { Button, Hint, InfoRow, RowGroup, Section } from '../ui';
import { PageHeader } from './PageHeader';
import { PageVerificationSteps } from './PageVerificationSteps';

const BENEFIT_ICONS = { unlock: 'lock-open-outline', rank: 'trending-up', youth: 'shirt-outline' };
const CLUB_BENEFIT_ICONS = { ...BENEFIT_ICONS, listing: 'briefcase-outline' };

function getCurrentStep(page, request, kycStatus) {
  if (['pending', 'verified'].includes(request.status)) return 'decision';
  if (page.memberRole !== 'admin' || kycStatus !== 'verified') return 'identity';
  return page.type === 'club' && !page.level ? 'level' : 'request';
}

function Benefits({ page }) {
  const { t } = useTranslation();
  const icons = page.type === 'club' ? CLUB_BENEFIT_ICONS : BENEFIT_ICONS;
  return (
    <Section title={t('pages:verification.benefits.title')}>
      <RowGroup>
        {Object.entries(icons).map(([name, icon]) => (
          <InfoRow
            key={name}
            icon={icon}
            iconTone="brand"
            title={t(`pages:verification.benefits.${name}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

const Overview = ({ page, ...stepProps }) => (
  <>
    <PageHeader page={page} />
    <PageVerificationSteps page={page} {...stepProps} />
    <Benefits page={page} />
  </>
);

function RequestForm({ page, request }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: pageVerificationInput,
    values: { evidence: request.evidence ?? '' },
    onSubmit: useRequestVerification(page.id),
  });
  useLeaveGuard(form);
  return (
    <FormBody form={form} submitLabel={t('pages:verification.send')}>
      <Overview page={page} request={request} currentStep="request">
        <TextField
          multiline
          name="evidence"
          label={t('pages:verification.evidence')}
          hint={t(`pages:verification.hint.${page.type}`)}
        />
      </Overview>
    </FormBody>
  );
}

function PrerequisiteAction({ page, currentStep }) {
  const { t } = useTranslation();
  if (page.memberRole !== 'admin') return <Hint centered>{t('errors:admins_only')}</Hint>;
  if (currentStep === 'level')
    return <Button label={t('pages:edit')} href={`/pages/${page.id}/edit`} />;
  return <Button icon="finger-print" label={t('account:identity.verify')} href="/verification" />;
}

export function PageVerification({ page }) {
  const { kycStatus } = useAccount();
  return (
    <QueryBody query={usePageVerification(page.id)}>
      {(request) => {
        const currentStep = getCurrentStep(page, request, kycStatus);
        if (currentStep === 'request') return <RequestForm page={page} request={request} />;
        return (
          <>
            <Body>
              <Overview page={page} request={request} currentStep={currentStep} />
            </Body>
            {currentStep !== 'decision' && (
              <Footer>
                <PrerequisiteAction page={page} currentStep={currentStep} />
              </Footer>
            )}
          </>
        );
      }}
    </QueryBody>
  );
}
