import { Redirect, useLocalSearchParams } from 'expo-router';
import { useOpening } from '../../hooks/openings';
import { QueryBody, Screen } from '../layout';
import { FormSkeleton } from '../ui';

/**
 * Loads the opening in the `id` param and renders `children(opening)` as its page. Non-members,
 * who receive no `funnel`, are redirected.
 */
export function OwnOpeningScreen({ title, skeleton = <FormSkeleton />, children }) {
  const { id } = useLocalSearchParams();
  const query = useOpening(id);
  return (
    <Screen full title={title} actorId={query.data?.pageId}>
      <QueryBody query={query} skeleton={skeleton}>
        {(opening) => (opening.funnel ? children(opening) : <Redirect href={`/openings/${id}`} />)}
      </QueryBody>
    </Screen>
  );
}
