import { useI18n } from '../../hooks/useI18n';
import { OpeningTags } from '../openings/OpeningCard';
import { Card, Hint, PartyLine, Tag, Text } from '../ui';
import { ApplicationStatus } from './ApplicationStatus';

/** The page, title and tags of `opening`, for use inside a card. */
export function OpeningSummary({ opening, caption }) {
  const { t } = useI18n();
  return (
    <>
      <PartyLine party={opening.page} caption={caption} />
      <Text variant="heading" numberOfLines={3}>
        {opening.title}
      </Text>
      <OpeningTags opening={opening}>
        {opening.status === 'closed' && <Tag label={t('openings:status.closed')} />}
      </OpeningTags>
    </>
  );
}

/** An application in the candidate's list. */
export function ApplicationCard({ application }) {
  const { t, formatTimeAgo } = useI18n();
  const { id, opening, profile, updatedAt } = application;
  const footer = (
    <>
      <ApplicationStatus application={application} />
      <Hint>{formatTimeAgo(updatedAt)}</Hint>
    </>
  );
  return (
    <Card href={`/applications/${id}`} footer={footer}>
      <OpeningSummary
        opening={opening}
        caption={t('applications:sentAs', { name: profile.name })}
      />
    </Card>
  );
}
