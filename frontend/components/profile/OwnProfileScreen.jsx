import { Redirect, useLocalSearchParams } from 'expo-router';
import { useProfile } from '../../hooks/profiles';
import { QueryBody, Screen } from '../layout';
import { FormSkeleton } from '../ui';

/** Loads the profile in the `id` param and passes it to `children`. Non-owners are redirected. */
export function OwnProfileScreen({ title, skeleton = <FormSkeleton />, children }) {
  const { id } = useLocalSearchParams();
  return (
    <Screen title={title}>
      <QueryBody query={useProfile(id)} skeleton={skeleton}>
        {(profile) =>
          profile.fieldVisibility ? children(profile) : <Redirect href={`/profiles/${id}`} />
        }
      </QueryBody>
    </Screen>
  );
}
