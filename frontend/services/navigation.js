import { addActorParam } from '@levelpitch/domain/actorLinks.js';
import { router } from 'expo-router';
import { showDialog } from '../store/overlays';
import { findInactiveActor } from '../store/session';

const TAB_PATH = /^\/(feed|openings|people|inbox|me)(\?|$)/;
const ACCOUNT_PATH = /^\/(my-youth|new|notifications|settings)\b/;

/** Navigates to `href`. A tab is opened by popping the stack, to avoid a second tab navigator. */
export const navigateTo = (href) =>
  TAB_PATH.test(href) && router.canDismiss() ? router.dismissTo(href) : router.navigate(href);

/** A tab or a screen of the whole account always acts as the active actor. */
const acceptsActor = (href) =>
  href && href.startsWith('/') && !TAB_PATH.test(href) && !ACCOUNT_PATH.test(href);

/** Returns an `href` whose screen acts as `actorId`, if that is an inactive actor of `session`. */
export const getActorHref = (session, href, actorId) =>
  findInactiveActor(session, actorId) && acceptsActor(href)
    ? addActorParam(href, session.account.id, actorId)
    : href;

/** Goes to `fallbackHref` if there is no history, as after a deep link. */
export const navigateBack = (fallbackHref = '/feed') =>
  router.canGoBack() ? router.back() : router.replace(fallbackHref);

export const getPartyHref = ({ id, kind }) =>
  kind === 'page' ? `/pages/${id}` : `/profiles/${id}`;

/** Shows `dialog`, and navigates to `href` if the user confirms. */
export async function confirmAndNavigate(dialog, href) {
  if (await showDialog(dialog)) navigateTo(href);
}
