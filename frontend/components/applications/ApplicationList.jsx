import { useTranslation } from 'react-i18next';
import { useApplications, useInvitations } from '../../hooks/applications';
import { Button, EmptyState, InlineList, PagedList, SectionLabel } from '../ui';
import { ApplicationCard } from './ApplicationCard';
import { InvitationCard } from './InvitationCard';

/** The invitations and applications of the account's profiles. */
export function ApplicationList() {
  const { t } = useTranslation();
  const invitations = useInvitations();
  const header = invitations.data?.length > 0 && (
    <>
      <SectionLabel title={t('applications:invitations.title')} />
      <InlineList
        list={invitations}
        renderItem={(invitation) => <InvitationCard invitation={invitation} />}
      />
      <SectionLabel title={t('applications:sent')} />
    </>
  );
  return (
    <PagedList
      list={useApplications()}
      header={header}
      renderItem={(application) => <ApplicationCard application={application} />}
      empty={
        <EmptyState
          icon="paper-plane-outline"
          title={t('applications:none.title')}
          message={t('applications:none.profile')}
        >
          <Button label={t('common:browseOpenings')} href="/openings" />
        </EmptyState>
      }
    />
  );
}
