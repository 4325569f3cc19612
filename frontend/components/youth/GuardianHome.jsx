import { useTranslation } from 'react-i18next';
import { useAccount } from '../../store/session';
import { ConfirmEmailNotice } from '../account/ConfirmEmail';
import { RecentPosts } from '../feed/RecentPosts';
import { Body } from '../layout';
import { Hint, LinkRow, PartyHeader, RowGroup } from '../ui';
import { OwnYouthRow } from './OwnYouthRow';
import { YouthBanner } from './YouthBanner';

/** A guardian's own profile, without the rows that serve a job search. */
export function GuardianHome({ profile }) {
  const { t } = useTranslation();
  const { kycStatus } = useAccount();
  return (
    <Body>
      <PartyHeader party={profile}>
        <Hint>{t('youth:form.guardian')}</Hint>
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
          title={t('profile:edit')}
          href={`/profiles/${profile.id}/edit`}
        />
        <LinkRow icon="bookmark-outline" title={t('finding:saved.title')} href="/saved" />
        <LinkRow
          icon="eye-off-outline"
          title={t('privacy:title')}
          href={`/profiles/${profile.id}/privacy`}
        />
        <LinkRow
          icon="finger-print"
          title={t('account:identity.title')}
          value={t(`account:identity.status.${kycStatus}`)}
          href="/verification"
        />
      </RowGroup>
      <RecentPosts actorId={profile.id} />
    </Body>
  );
}
