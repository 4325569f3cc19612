import { use } from 'react';
import { getActorHref } from '../services/navigation';
import { ActorContext, useSession } from '../store/session';

/**
 * Makes the screen at `href` keep the actor of the enclosing `ActorContext`. A view or a message
 * from the active actor instead would link the two.
 */
export function useActorHref(href) {
  const actorId = use(ActorContext);
  return useSession((session) => getActorHref(session, href, actorId));
}
