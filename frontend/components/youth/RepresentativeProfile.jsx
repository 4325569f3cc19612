import { useTranslation } from 'react-i18next';
import { useAcceptedRequests } from '../../hooks/youth';
import { MessageButton } from '../chat/MessageButton';
import { RecentPosts } from '../feed/RecentPosts';
import { Body, Footer, QueryBody } from '../layout';
import { UnlockButton } from '../privacy/Unlock';
import { InlineList, Row, Section } from '../ui';
import { RepresentativeSummary } from './RepresentativeSummary';
import { SentRequest } from './SentRequests';
import { YouthBanner } from './YouthBanner';

/** Renders `fallback` unless `profile` has accepted a contact request from the active page. */
export function RepresentativeProfile({ profile, menu, fallback }) {
  const { t } = useTranslation();
  const requests = useAcceptedRequests(profile.id);
  const mayUnlock = profile.verified && !profile.unlocked;
  if (!requests.data) return <QueryBody query={requests} />;
  if (requests.data.length === 0) return fallback;

  return (
    <>
      <Body>
        <RepresentativeSummary profile={profile} menu={menu}>
          <YouthBanner title={t('youth:steps.title')} message={t('youth:blocked.message')} />
          <Section title={t('youth:requests')}>
            <InlineList
              list={requests}
              renderItem={(request) => <SentRequest request={request} />}
            />
          </Section>
        </RepresentativeSummary>
        <RecentPosts actorId={profile.id} />
      </Body>
      <Footer>
        <Row wrap>
          <MessageButton party={profile} />
          {mayUnlock && <UnlockButton profile={profile} />}
        </Row>
      </Footer>
    </>
  );
}
