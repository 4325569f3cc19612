import { Redirect, useLocalSearchParams } from 'expo-router';
import { usePage } from '../../hooks/pages';
import { ActorContext } from '../../store/session';
import { QueryBody, Screen } from '../layout';
import { FormSkeleton } from '../ui';

/** Loads the page in the `id` param and renders `children(page)` as it. Non-members are redirected. */
export function OwnPageScreen({ title, full, skeleton = <FormSkeleton />, children }) {
  const { id } = useLocalSearchParams();
  return (
    <Screen title={title} full={full}>
      <QueryBody query={usePage(id)} skeleton={skeleton}>
        {(page) =>
          page.memberRole ? (
            <ActorContext value={page.id}>{children(page)}</ActorContext>
          ) : (
            <Redirect href={`/pages/${id}`} />
          )
        }
      </QueryBody>
    </Screen>
  );
}
