import { hasGuardianCard } from '@levelpitch/domain/youth.js';
import { useProfile } from '../../hooks/profiles';
import { useRecordView } from '../../hooks/viewTracking';
import { useActor } from '../../store/session';
import { MessageButton } from '../chat/MessageButton';
import { FollowBar } from '../feed/FollowBar';
import { RecentPosts } from '../feed/RecentPosts';
import { BackHeader, Body, Footer, QueryBody } from '../layout';
import { UnlockButton } from '../privacy/Unlock';
import { WithheldFields } from '../privacy/WithheldFields';
import { InviteButton } from '../shortlists/InviteButton';
import { Row } from '../ui';
import { RepresentativeProfile } from '../youth/RepresentativeProfile';
import { OwnProfile } from './OwnProfile';
import { ProfileActions } from './ProfileActions';
import { ProfileHeader, ProfileSections } from './ProfileView';

function ProfessionalProfile({ profile, menu }) {
  const mayUnlock = useActor().kind === 'page' && !profile.unlocked;
  return (
    <>
      <Body>
        <ProfileHeader profile={profile} menu={menu} />
        <FollowBar party={profile} />
        <InviteButton prominent profile={profile} />
        <ProfileSections profile={profile} />
        <WithheldFields profile={profile} />
        <RecentPosts actorId={profile.id} />
      </Body>
      <Footer>
        <Row wrap>
          <MessageButton party={profile} outlined={mayUnlock} />
          {mayUnlock && <UnlockButton prominent profile={profile} />}
        </Row>
      </Footer>
    </>
  );
}

function OtherProfile({ profile, menu }) {
  const { kind, verified } = useActor();
  const professionalProfile = <ProfessionalProfile profile={profile} menu={menu} />;
  return kind === 'page' && verified && hasGuardianCard(profile) ? (
    <RepresentativeProfile profile={profile} menu={menu} fallback={professionalProfile} />
  ) : (
    professionalProfile
  );
}

/** Rendered as a screen or, with `inPane`, in the detail pane, which has no header bar. */
export function ProfileDetail({ id, inPane }) {
  const query = useProfile(id);
  useRecordView('profile', id);
  const actions = query.data && <ProfileActions profile={query.data} />;
  return (
    <>
      {!inPane && <BackHeader>{actions}</BackHeader>}
      <QueryBody query={query}>
        {(profile) =>
          // Only the owner receives `fieldVisibility`.
          profile.fieldVisibility ? (
            <OwnProfile profile={profile} />
          ) : (
            <OtherProfile profile={profile} menu={inPane && actions} />
          )
        }
      </QueryBody>
    </>
  );
}
