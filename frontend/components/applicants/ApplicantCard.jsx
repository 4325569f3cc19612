import { joinDetails, useI18n } from '../../hooks/useI18n';
import { ApplicationStatus } from '../applications/ApplicationStatus';
import { FitLabel } from '../openings/Fit';
import { PersonSummary, useOccupationLabel } from '../profile/PersonCard';
import { Card, Column, CornerGap, Hint, Icon, LevelTag, PartyName, Row, Text } from '../ui';
import { SelectionCheckbox } from './SelectionCheckbox';

function ApplicantCheckbox({ application: { id, status, profile }, selection }) {
  if (status === 'withdrawn') return null;
  return <SelectionCheckbox name={profile.name} ids={[id]} selection={selection} />;
}

/** Has a checkbox if given a `selection`, and otherwise names the opening. */
export function ApplicantCard({ application, selection }) {
  const { formatTimeAgo } = useI18n();
  const { id, profile, opening, note, fit, createdAt } = application;
  const footer = (
    <>
      <Row wrap>
        <ApplicationStatus application={application} />
        <Hint>{formatTimeAgo(createdAt)}</Hint>
      </Row>
      <FitLabel fit={fit} />
    </>
  );
  return (
    <Card
      href={`/applications/${id}`}
      corner={selection && <ApplicantCheckbox application={application} selection={selection} />}
      footer={footer}
    >
      <PersonSummary person={profile}>{selection && <CornerGap />}</PersonSummary>
      {!selection && (
        <Row>
          <Icon name="briefcase-outline" size="sm" tone="brand" />
          <Text variant="action">{opening.title}</Text>
        </Row>
      )}
      {note && <Hint numberOfLines={2}>{note}</Hint>}
    </Card>
  );
}

/** The narrow card of a board column. */
export function CompactApplicantCard({ application, selection, ...link }) {
  const { getLabel, formatTimeAgo } = useI18n();
  const { id, profile, fit, createdAt } = application;
  const footer = (
    <>
      <Column fill>
        <Text variant="caption" tone="soft">
          {formatTimeAgo(createdAt)}
        </Text>
      </Column>
      <ApplicantCheckbox application={application} selection={selection} />
    </>
  );
  return (
    <Card href={`/applications/${id}`} footer={footer} {...link}>
      <Column gap="xxs">
        <PartyName party={profile} numberOfLines={2} />
        <Hint>
          {joinDetails(useOccupationLabel(profile), getLabel('country', profile.country))}
        </Hint>
      </Column>
      <Row spread wrap>
        <LevelTag level={profile.level} />
        <FitLabel fit={fit} />
      </Row>
    </Card>
  );
}
