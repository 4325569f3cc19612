import { useTranslation } from 'react-i18next';
import { useAccount } from '../../store/session';
import { ConfirmEmailNotice } from '../account/ConfirmEmail';
import { Body } from '../layout';
import { Hint, LinkRow, PartyHeader, RowGroup } from '../ui';
import { OwnYouthRow } from './OwnYouthRow';
import { YouthBanner } from './YouthBanner';

/** The Profile tab of a parent, without the rows that serve a job search. */
export function GuardianHome({ profile }) {
  const { t } = useTranslation();
  const { kycStatus } = useAccount();
  return (
    <Body>
      <PartyHeader party={profile}>
        <Hint>{t('privacy:exposure.unlisted')}</Hint>
      </PartyHeader>
      <ConfirmEmailNotice />
      <YouthBanner title={t('youth:guide.title')} message={t('youth:guide.lead')} />
      <RowGroup>
        <OwnYouthRow />
        <LinkRow icon="help-buoy-outline" title={t('legal:safety.title')} href="/safety" />
      </RowGroup>
      <RowGroup>
        <LinkRow
          icon="person-outline"
          title={t('common:nav.profile')}
          href={`/profiles/${profile.id}`}
        />
        <LinkRow
          icon="finger-print"
          title={t('account:identity.title')}
          value={t(`account:identity.status.${kycStatus}`)}
          href="/verification"
        />
      </RowGroup>
    </Body>
  );
}
