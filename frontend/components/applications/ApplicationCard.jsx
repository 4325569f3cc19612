import { STATUS_TONES } from '../../constants/tones';
import { useI18n } from '../../hooks/useI18n';
import { OpeningTags } from '../openings/OpeningCard';
import { PersonSummary } from '../profile/PersonCard';
import { Card, Hint, PartyLine, Status, Text } from '../ui';

export function ApplicationStatus({ application: { status, side } }) {
  const { t } = useI18n();
  if (side === 'page' && status === 'submitted')
    return <Status tone="brand" label={t('applications:status.new')} />;
  return <Status tone={STATUS_TONES[status]} label={t(`applications:status.${status}`)} />;
}

function CandidateContent({ application: { opening, profile } }) {
  const { t } = useI18n();
  return (
    <>
      <PartyLine party={opening.page} caption={t('applications:sentAs', { name: profile.name })} />
      <Text variant="heading" numberOfLines={3}>
        {opening.title}
      </Text>
      <OpeningTags opening={opening} />
    </>
  );
}

function PageContent({ application: { opening, profile, note }, withOpening }) {
  return (
    <>
      <PersonSummary person={profile} />
      {withOpening && <Text variant="action">{opening.title}</Text>}
      {note && <Hint numberOfLines={2}>{note}</Hint>}
    </>
  );
}

/** Shows the opening to the candidate, and the candidate to the page. */
export function ApplicationCard({ application, withOpening }) {
  const { formatTimeAgo } = useI18n();
  const Content = application.side === 'page' ? PageContent : CandidateContent;
  const footer = (
    <>
      <ApplicationStatus application={application} />
      <Hint>{formatTimeAgo(application.updatedAt)}</Hint>
    </>
  );
  return (
    <Card href={`/applications/${application.id}`} footer={footer}>
      <Content application={application} withOpening={withOpening} />
    </Card>
  );
}
