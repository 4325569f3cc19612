import { getNextStatuses } from '@levelpitch/domain/statuses.js';
import { useTranslation } from 'react-i18next';
import { useApplication, useSetApplicationStatus } from '../../hooks/applications';
import { ApplicationStatus } from '../applications/ApplicationStatus';
import { Timeline } from '../applications/Timeline';
import { Body, Footer, QueryBody } from '../layout';
import { FitPoints } from '../openings/Fit';
import { UnlockButton } from '../privacy/Unlock';
import { WithheldFields } from '../privacy/WithheldFields';
import { ProfileActions } from '../profile/ProfileActions';
import { ProfileHeader, ProfileSections } from '../profile/ProfileView';
import { Card, FormattedText, Row, Section, Text } from '../ui';
import { DecisionButtons } from './DecisionButtons';
import { ReplyButton } from './ReplyButton';

const NEXT_STEP_BY_STATUS = {
  submitted: 'shortlisted',
  viewed: 'shortlisted',
  shortlisted: 'offered',
};

function ApplicantView({ application, menu }) {
  const { t } = useTranslation();
  const { id, status, note, fit, opening, profile, timeline } = application;
  const setStatus = useSetApplicationStatus(id);
  const nextStatuses = getNextStatuses(status, 'page');
  const cardFooter = (
    <>
      <ApplicationStatus application={application} />
      <Row wrap gap="lg">
        <ReplyButton application={application} />
        <UnlockButton profile={profile} />
      </Row>
    </>
  );
  return (
    <>
      <Body>
        <ProfileHeader profile={profile} menu={menu} />
        <Card href={`/openings/${opening.id}`} footer={cardFooter}>
          <Text variant="heading">{opening.title}</Text>
          <FitPoints fit={fit} />
        </Card>
        {note && (
          <Section title={t('applications:note')}>
            <FormattedText text={note} />
          </Section>
        )}
        <Section title={t('applications:timeline')}>
          <Timeline events={timeline} />
        </Section>
        <ProfileSections profile={profile} />
        <WithheldFields profile={profile} />
      </Body>
      {nextStatuses.length > 0 && (
        <Footer>
          <DecisionButtons
            statuses={nextStatuses}
            mainStatus={NEXT_STEP_BY_STATUS[status]}
            subject={profile.name}
            onSubmit={setStatus}
          />
        </Footer>
      )}
    </>
  );
}

/** The page's view of an application. Loading it marks the application viewed. */
export const ApplicantDetail = ({ id, inPane }) => (
  <QueryBody query={useApplication(id)}>
    {(application) => (
      <ApplicantView
        application={application}
        menu={inPane && <ProfileActions profile={application.profile} />}
      />
    )}
  </QueryBody>
);
