import { joinDetails, useI18n } from '../../hooks/useI18n';
import { Hint, PartyHeader } from '../ui';

export function PageHeader({ page, menu }) {
  const { t, getLabel } = useI18n();
  return (
    <PartyHeader party={page} menu={menu}>
      <Hint>
        {joinDetails(getLabel('pageType', page.type), page.city, getLabel('country', page.country))}
      </Hint>
      <Hint tone={page.verified ? 'good' : 'warning'}>
        {t(page.verified ? 'pages:verified' : 'pages:unverified')}
      </Hint>
    </PartyHeader>
  );
}
