import { isGuardianProfile } from '@levelpitch/domain/youth.js';
import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../hooks/profiles';
import { useAction } from '../../hooks/useAction';
import { ConfirmEmailNotice } from '../account/ConfirmEmail';
import { AnalyticsLinkRow } from '../analytics/AnalyticsRows';
import { FollowBar } from '../feed/FollowBar';
import { RecentPosts } from '../feed/RecentPosts';
import { Body } from '../layout';
import { YourPages } from '../pages/YourPages';
import { Button, LinkRow, Notice, RowGroup, TextButton } from '../ui';
import { GuardianHome } from '../youth/GuardianHome';
import { OwnYouthRow } from '../youth/OwnYouthRow';
import { Completion } from './Completion';
import { ProfileHeader, ProfileSections } from './ProfileView';

function ReadinessPrompt({ profile }) {
  const { t } = useTranslation();
  const updateAction = useAction(useUpdateProfile(profile.id), {
    successMessage: t('profile:saved'),
  });
  return (
    <Notice icon="help-circle-outline" tone="warning" message={t('profile:stillOpen.question')}>
      <TextButton
        label={t('profile:stillOpen.yes')}
        onPress={() => updateAction.run({ readiness: 'open' })}
      />
      <TextButton
        label={t('vocabulary:readiness.not_looking')}
        onPress={() => updateAction.run({ readiness: 'not_looking' })}
      />
    </Notice>
  );
}

function useVisibilitySummary({ searchable, anonymous, alias }) {
  const { t } = useTranslation();
  if (!searchable) return t('privacy:exposure.unlisted');
  return anonymous ? t('privacy:exposure.anonymous', { alias }) : t('privacy:exposure.named');
}

function ProfessionalHome({ profile }) {
  const { t } = useTranslation();
  const { id, completionPct, missing, readinessInDoubt, verified } = profile;
  return (
    <Body>
      <ProfileHeader profile={profile} />
      <FollowBar party={profile} />
      <ConfirmEmailNotice />
      {readinessInDoubt && <ReadinessPrompt profile={profile} />}
      <Completion percent={completionPct} missing={missing}>
        <Button label={t('profile:edit')} href={`/profiles/${id}/edit`} />
      </Completion>
      <RowGroup>
        <LinkRow icon="paper-plane-outline" title={t('applications:mine')} href="/applications" />
        <AnalyticsLinkRow actorId={id} />
        <LinkRow icon="bookmark-outline" title={t('finding:saved.title')} href="/saved" />
        <OwnYouthRow />
        <LinkRow
          icon="eye-off-outline"
          title={t('privacy:title')}
          value={useVisibilitySummary(profile)}
          href={`/profiles/${id}/privacy`}
        />
        <LinkRow
          icon="shield-checkmark-outline"
          title={t('account:verification.title')}
          value={t(verified ? 'vocabulary:verified.true' : 'pages:unverified')}
          href="/verification"
        />
      </RowGroup>
      <YourPages />
      <ProfileSections profile={profile} />
      <RecentPosts actorId={profile.id} />
    </Body>
  );
}

export function OwnProfile({ profile }) {
  const Home = isGuardianProfile(profile) ? GuardianHome : ProfessionalHome;
  return <Home profile={profile} />;
}
