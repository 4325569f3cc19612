import { pageVerificationInput } from '@levelpitch/domain/inputs/page.js';
import { useTranslation } from 'react-i18next';
import { STATUS_TONES } from '../../constants/tones';
import { useRequestVerification, usePageVerification } from '../../hooks/pages';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useAccount } from '../../store/session';
import { FormBody, TextField } from '../form';
import { Body, QueryBody } from '../layout';
import { Button, FormSkeleton, Hint, Notice, Panel, Status, Text } from '../ui';

function StatusPanel({ request: { status, note } }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <Status tone={STATUS_TONES[status]} label={t(`pages:verification.status.${status}`)} />
      <Text>{t(`pages:verification.about.${status}`)}</Text>
      {note && <Notice icon="chatbox-outline" tone="warning" message={note} />}
    </Panel>
  );
}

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
      <StatusPanel request={request} />
      <TextField
        multiline
        name="evidence"
        label={t('pages:verification.evidence')}
        hint={t(`pages:verification.hint.${page.type}`)}
      />
    </FormBody>
  );
}

/** Returns the first unmet prerequisite of a verification request, or `{}`. */
function usePrerequisite(page) {
  const { t } = useTranslation();
  const { kycStatus } = useAccount();
  if (page.memberRole !== 'admin') return { reason: t('errors:admins_only') };
  if (kycStatus !== 'verified')
    return {
      reason: t('errors:identity_unchecked'),
      label: t('account:identity.title'),
      href: '/verification',
    };
  if (page.type === 'club' && !page.level)
    return {
      reason: t('errors:level_needed'),
      label: t('pages:edit'),
      href: `/pages/${page.id}/edit`,
    };
  return {};
}

export function PageVerification({ page }) {
  const { reason, ...recoveryAction } = usePrerequisite(page);
  return (
    <QueryBody query={usePageVerification(page.id)} skeleton={<FormSkeleton count={2} />}>
      {(request) => {
        const canRequest = ['none', 'rejected'].includes(request.status);
        if (canRequest && !reason) return <RequestForm page={page} request={request} />;
        return (
          <Body>
            <StatusPanel request={request} />
            {canRequest && <Hint>{reason}</Hint>}
            {canRequest && recoveryAction.href && <Button {...recoveryAction} />}
          </Body>
        );
      }}
    </QueryBody>
  );
}
