import { Redirect, useLocalSearchParams } from 'expo-router';
import { usePage } from '../../hooks/pages';
import { QueryBody, Screen } from '../layout';
import { FormSkeleton } from '../ui';

/** Loads the page in the `id` param and passes it to `children`. Non-members are redirected. */
export function OwnPageScreen({ title, children }) {
  const { id } = useLocalSearchParams();
  return (
    <Screen title={title}>
      <QueryBody query={usePage(id)} skeleton={<FormSkeleton />}>
        {(page) => (page.memberRole ? children(page) : <Redirect href={`/pages/${id}`} />)}
      </QueryBody>
    </Screen>
  );
}
