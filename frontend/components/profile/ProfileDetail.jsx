import { useProfile } from '../../hooks/profiles';
import { useActor } from '../../store/session';
import { BackHeader, Body, Footer, QueryBody } from '../layout';
import { SafetyMenu } from '../privacy/SafetyMenu';
import { UnlockButton } from '../privacy/Unlock';
import { WithheldFields } from '../privacy/WithheldFields';
import { OwnProfile } from './OwnProfile';
import { ProfileHeader, ProfileSections } from './ProfileView';

function OtherProfile({ profile, menu }) {
  const mayUnlock = useActor().kind === 'page' && !profile.unlocked;
  return (
    <>
      <Body>
        <ProfileHeader profile={profile} menu={menu} />
        <ProfileSections profile={profile} />
        <WithheldFields profile={profile} />
      </Body>
      {mayUnlock && (
        <Footer>
          <UnlockButton prominent profile={profile} />
        </Footer>
      )}
    </>
  );
}

/** Rendered as a screen or, with `inPane`, in the detail pane, which has no header bar. */
export function ProfileDetail({ id, inPane }) {
  const query = useProfile(id);
  const actions = query.data && <SafetyMenu target={query.data} party={query.data} />;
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
