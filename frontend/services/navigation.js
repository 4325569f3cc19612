import { addActorParam } from '@levelpitch/domain/actorLinks.js';
import { router } from 'expo-router';
import { showDialog } from '../store/overlays';

const TAB_PATH = /^\/(feed|openings|people|inbox|me)(\?|$)/;

/** Navigates to `href`. A tab is opened by popping the stack, to avoid a second tab navigator. */
export const navigateTo = (href) =>
  TAB_PATH.test(href) && router.canDismiss() ? router.dismissTo(href) : router.navigate(href);

/** Returns an `href` whose screen acts as `actorId`. A tab always acts as the active actor. */
export function getActorHref({ account, actorId: activeActorId }, href, actorId) {
  if (!href || !actorId || actorId === activeActorId || TAB_PATH.test(href)) return href;
  const isOwnActor = account?.actors.some(({ id }) => id === actorId);
  return isOwnActor && href.startsWith('/') ? addActorParam(href, account.id, actorId) : href;
}

/** Goes to `fallbackHref` if there is no history, as after a deep link. */
export const navigateBack = (fallbackHref = '/feed') =>
  router.canGoBack() ? router.back() : router.replace(fallbackHref);

export const getPartyHref = ({ id, kind }) =>
  kind === 'page' ? `/pages/${id}` : `/profiles/${id}`;

/** Shows `dialog`, and navigates to `href` if the user confirms. */
export async function confirmAndNavigate(dialog, href) {
  if (await showDialog(dialog)) navigateTo(href);
}
