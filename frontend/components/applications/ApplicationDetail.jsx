import { getNextStatuses } from '@levelpitch/domain/statuses.js';
import { useTranslation } from 'react-i18next';
import { useSetApplicationStatus } from '../../hooks/applications';
import { useAction } from '../../hooks/useAction';
import { Body, Footer } from '../layout';
import { Button, Card, FormattedText, Notice, Section } from '../ui';
import { OpeningSummary } from './ApplicationCard';
import { ApplicationStatus } from './ApplicationStatus';
import { Timeline } from './Timeline';

function WithdrawButton({ id }) {
  const { t } = useTranslation();
  const label = t('applications:move.withdrawn.action');
  const setStatus = useSetApplicationStatus(id);
  const withdrawAction = useAction(() => setStatus({ status: 'withdrawn' }), {
    confirmDialog: {
      title: t('applications:move.withdrawn.question'),
      message: t('applications:move.withdrawn.message'),
      confirmLabel: label,
      destructive: true,
    },
  });
  return (
    <Button outlined label={label} onPress={withdrawAction.run} busy={withdrawAction.isBusy} />
  );
}

/** The candidate's view of an application. */
export function ApplicationDetail({ application }) {
  const { t } = useTranslation();
  const { id, status, note, shareDetails, opening, profile, timeline } = application;
  const openingHref = `/openings/${opening.id}`;
  const canWithdraw = getNextStatuses(status, 'candidate').includes('withdrawn');
  const canApplyAgain = status === 'withdrawn' && opening.status === 'open';
  return (
    <>
      <Body>
        <Card href={openingHref} footer={<ApplicationStatus application={application} />}>
          <OpeningSummary
            opening={opening}
            caption={t('applications:sentAs', { name: profile.name })}
          />
        </Card>
        <Section title={t('applications:timeline')}>
          <Timeline events={timeline} />
        </Section>
        {note && (
          <Section title={t('applications:note')}>
            <FormattedText text={note} />
          </Section>
        )}
        {shareDetails && <Notice icon="eye-outline" message={t('applications:share.hint')} />}
      </Body>
      {canWithdraw && (
        <Footer>
          <WithdrawButton id={id} />
        </Footer>
      )}
      {canApplyAgain && (
        <Footer>
          <Button label={t('applications:apply.again')} href={`${openingHref}?apply=true`} />
        </Footer>
      )}
    </>
  );
}
