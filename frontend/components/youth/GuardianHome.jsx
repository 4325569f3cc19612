import { joinDetails, useI18n } from '../../hooks/useI18n';
import { useOwnYouth, useReceivedRequests } from '../../hooks/youth';
import { useAccount } from '../../store/session';
import { ConfirmEmailNotice } from '../account/ConfirmEmail';
import { RecentPosts } from '../feed/RecentPosts';
import { Body } from '../layout';
import { YourPages } from '../pages/YourPages';
import { Button, Hint, InlineList, LinkRow, PartyHeader, RowGroup, Section } from '../ui';
import { OwnYouthLink } from './OwnYouthCard';
import { YouthBanner } from './YouthBanner';

function PlayerSection() {
  const { t } = useI18n();
  const pendingCount = useReceivedRequests().meta?.pending;
  return (
    <Section gap="md" title={t('youth:own.title')}>
      <InlineList
        list={useOwnYouth()}
        Container={RowGroup}
        renderItem={(youth) => <OwnYouthLink youth={youth} />}
        empty={
          <>
            <YouthBanner title={t('youth:guide.title')} message={t('youth:guide.lead')} />
            <Button icon="add" label={t('youth:own.add')} href="/my-youth" />
          </>
        }
      />
      {pendingCount > 0 && (
        <Button
          icon="mail-unread-outline"
          label={t('youth:pendingRequests', { total: pendingCount })}
          href="/my-youth?show=requests"
        />
      )}
    </Section>
  );
}

/** A guardian's own profile: their players and waiting requests in place of a job search. */
export function GuardianHome({ profile }) {
  const { t, getLabel } = useI18n();
  const { kycStatus } = useAccount();
  const { id, name, country } = profile;
  // Onboarding suggests `roleLabel` as the alias.
  const roleLabel = t('youth:form.guardian');
  return (
    <Body>
      <PartyHeader party={profile}>
        <Hint>{joinDetails(name !== roleLabel && roleLabel, getLabel('country', country))}</Hint>
        <Hint tone="youth">{t('privacy:exposure.unlisted')}</Hint>
      </PartyHeader>
      <ConfirmEmailNotice />
      <PlayerSection />
      <Section gap="md" title={t('profile:section.you')}>
        <RowGroup>
          <LinkRow icon="person-outline" title={t('profile:edit')} href={`/profiles/${id}/edit`} />
          <LinkRow
            icon="eye-off-outline"
            title={t('privacy:title')}
            href={`/profiles/${id}/privacy`}
          />
          <LinkRow
            icon="finger-print"
            title={t('account:identity.title')}
            value={t(`account:identity.status.${kycStatus}`)}
            href="/verification"
          />
          <LinkRow icon="bookmark-outline" title={t('finding:saved.title')} href="/saved" />
          <LinkRow icon="help-buoy-outline" title={t('legal:safety.title')} href="/safety" />
        </RowGroup>
      </Section>
      <YourPages />
      <RecentPosts actorId={id} />
    </Body>
  );
}
