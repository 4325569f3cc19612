import { useProfile } from '../../hooks/profiles';
import { useActor } from '../../store/session';
import { Body, Footer, QueryBody } from '../layout';
import { SafetyMenu } from '../privacy/SafetyMenu';
import { UnlockButton } from '../privacy/Unlock';
import { WithheldFields } from '../privacy/WithheldFields';
import { OwnProfile } from './OwnProfile';
import { ProfileHeader, ProfileSections } from './ProfileView';

function OtherProfile({ profile }) {
  const mayUnlock = useActor().kind === 'page' && !profile.unlocked;
  return (
    <>
      <Body>
        <ProfileHeader profile={profile} menu={<SafetyMenu target={profile} party={profile} />} />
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

/** Rendered as a screen's content or in the detail pane. Only owners receive `fieldVisibility`. */
export function ProfileDetail({ id }) {
  return (
    <QueryBody query={useProfile(id)}>
      {(profile) =>
        profile.fieldVisibility ? (
          <OwnProfile profile={profile} />
        ) : (
          <OtherProfile profile={profile} />
        )
      }
    </QueryBody>
  );
}
