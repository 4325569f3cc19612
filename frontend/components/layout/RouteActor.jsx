import { getActorHandle } from '@levelpitch/domain/actorLinks.js';
import { ActorContext, useAccount } from '../../store/session';

/** Makes a screen act as the actor that its `route` names, or else as the active one. */
export function RouteActor({ route, children }) {
  const account = useAccount();
  const handle = route.params?.actor;
  const actor =
    handle && account?.actors.find(({ id }) => getActorHandle(account.id, id) === handle);
  return <ActorContext value={actor?.id}>{children}</ActorContext>;
}
