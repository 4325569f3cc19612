import { SafetyMenu } from '../privacy/SafetyMenu';
import { ShortlistButton } from '../shortlists/ShortlistButton';

export const ProfileActions = ({ profile }) => (
  <>
    <ShortlistButton profile={profile} />
    <SafetyMenu target={profile} party={profile} />
  </>
);
