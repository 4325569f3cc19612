import { PERIOD_DAYS } from '@levelpitch/domain/analytics.js';
import { useTranslation } from 'react-i18next';
import { useViewers } from '../../hooks/analytics';
import { useUpdatePage } from '../../hooks/pages';
import { useAction } from '../../hooks/useAction';
import { LinkRow, SwitchRow } from '../ui';

export function AnalyticsLinkRow({ actorId }) {
  const { t } = useTranslation();
  const { meta } = useViewers(actorId, { days: PERIOD_DAYS[0], limit: 1 });
  return (
    <LinkRow
      icon="stats-chart-outline"
      title={t('analytics:title')}
      value={meta?.total > 0 && t('analytics:weeklyViews', { count: meta.total })}
      href={`/actors/${actorId}/analytics`}
    />
  );
}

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
