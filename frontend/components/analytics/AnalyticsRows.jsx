import { PERIOD_DAYS } from '@levelpitch/domain/analytics.js';
import { useTranslation } from 'react-i18next';
import { useViewers } from '../../hooks/analytics';
import { useUpdatePage } from '../../hooks/pages';
import { useAction } from '../../hooks/useAction';
import { ActorContext } from '../../store/session';
import { LinkRow, SwitchRow } from '../ui';

function WeeklyViewsRow({ actorId }) {
  const { t } = useTranslation();
  const { meta } = useViewers({ days: PERIOD_DAYS[0], limit: 1 });
  return (
    <LinkRow
      icon="stats-chart-outline"
      title={t('analytics:title')}
      value={meta?.total > 0 && t('analytics:weeklyViews', { count: meta.total })}
      href={`/actors/${actorId}/analytics`}
    />
  );
}

/** `actorId` can be any profile or page of the account, not only the active one. */
export const AnalyticsLinkRow = ({ actorId }) => (
  <ActorContext value={actorId}>
    <WeeklyViewsRow actorId={actorId} />
  </ActorContext>
);

export function AnonymousBrowsingRow({ page }) {
  const { t } = useTranslation();
  const updateAction = useAction(useUpdatePage(page.id));
  return (
    <SwitchRow
      icon="eye-off-outline"
      title={t('analytics:anonymousBrowsing.title')}
      hint={t('analytics:anonymousBrowsing.hint')}
      value={page.browsesAnonymously}
      onChange={(browsesAnonymously) => updateAction.run({ browsesAnonymously })}
    />
  );
}
