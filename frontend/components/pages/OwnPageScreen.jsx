import { Redirect, useLocalSearchParams } from 'expo-router';
import { usePage } from '../../hooks/pages';
import { QueryBody, Screen } from '../layout';
import { FormSkeleton } from '../ui';

/** Loads the page in the `id` param and renders `children(page)` as it. Non-members are redirected. */
export function OwnPageScreen({ title, full, skeleton = <FormSkeleton />, children }) {
  const { id } = useLocalSearchParams();
  return (
    <Screen title={title} full={full} actorId={id}>
      <QueryBody query={usePage(id)} skeleton={skeleton}>
        {(page) => (page.memberRole ? children(page) : <Redirect href={`/pages/${id}`} />)}
      </QueryBody>
    </Screen>
  );
}
