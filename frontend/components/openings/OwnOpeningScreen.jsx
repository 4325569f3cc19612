import { Redirect, useLocalSearchParams } from 'expo-router';
import { useOpening } from '../../hooks/openings';
import { ActorContext } from '../../store/session';
import { QueryBody, Screen } from '../layout';
import { FormSkeleton } from '../ui';

/**
 * Loads the opening in the `id` param and renders `children(opening)` as its page. Non-members,
 * who receive no `funnel`, are redirected.
 */
export function OwnOpeningScreen({ title, skeleton = <FormSkeleton />, children }) {
  const { id } = useLocalSearchParams();
  return (
    <Screen full title={title}>
      <QueryBody query={useOpening(id)} skeleton={skeleton}>
        {(opening) =>
          opening.funnel ? (
            <ActorContext value={opening.pageId}>{children(opening)}</ActorContext>
          ) : (
            <Redirect href={`/openings/${id}`} />
          )
        }
      </QueryBody>
    </Screen>
  );
}
