import { useTranslation } from 'react-i18next';
import { useApplications } from '../../hooks/applications';
import { useActor } from '../../store/session';
import { Button, EmptyState, PagedList } from '../ui';
import { ApplicationCard } from './ApplicationCard';

/** Applications sent by the account's profiles, or received by the active page. */
export function ApplicationList() {
  const { t } = useTranslation();
  const { id, kind } = useActor();
  const action =
    kind === 'page'
      ? { label: t('openings:new'), href: `/pages/${id}/new-opening` }
      : { label: t('common:browseOpenings'), href: '/openings' };
  return (
    <PagedList
      list={useApplications()}
      renderItem={(application) => <ApplicationCard withOpening application={application} />}
      empty={
        <EmptyState
          icon="paper-plane-outline"
          title={t('applications:none.title')}
          message={t(`applications:none.${kind}`)}
        >
          <Button {...action} />
        </EmptyState>
      }
    />
  );
}
