import { Redirect, useLocalSearchParams } from 'expo-router';
import { useProfile } from '../../hooks/profiles';
import { joinDetails } from '../../hooks/useI18n';
import { useAccount } from '../../store/session';
import { QueryBody, Screen } from '../layout';
import { FormSkeleton } from '../ui';

/**
 * Loads the profile in the `id` param and passes it to `children`. Non-owners are redirected. The
 * title names the profile if the account has several, because it need not be the active one.
 */
export function OwnProfileScreen({ title, skeleton = <FormSkeleton />, children }) {
  const { id } = useLocalSearchParams();
  const ownProfiles = useAccount().actors.filter(({ kind }) => kind === 'profile');
  const name = ownProfiles.length > 1 && ownProfiles.find((profile) => profile.id === id)?.name;
  return (
    <Screen title={name ? joinDetails(title, name) : title} actorId={id}>
      <QueryBody query={useProfile(id)} skeleton={skeleton}>
        {(profile) =>
          profile.fieldVisibility ? children(profile) : <Redirect href={`/profiles/${id}`} />
        }
      </QueryBody>
    </Screen>
  );
}
