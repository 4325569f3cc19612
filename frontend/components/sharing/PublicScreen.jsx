import { addActorHandle } from '@levelpitch/domain/actorLinks.js';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { usePendingRedirect } from '../../store/pendingRedirect';
import { useAccount } from '../../store/session';
import { QueryBody, Screen } from '../layout';
import { Row, TextButton, Wordmark } from '../ui';

/** Opens the sign-in or sign-up screen at `authHref`, which then leads to `returnHref`. */
export function startAuthentication(authHref, returnHref) {
  usePendingRedirect.setState({ href: returnHref, resumesAfterOnboarding: true });
  router.navigate(authHref);
}

/** Returns a function that builds an href with this URL's `actor`, which applies after sign-in. */
export function useHrefBuilder() {
  const { actor } = useLocalSearchParams();
  return (path) => addActorHandle(path, actor);
}

/** Renders `children(data)` of `query` without an account. A signed-in user goes to `signedInHref`. */
export function PublicScreen({ title, query, signedInHref, children }) {
  const { t } = useTranslation();
  if (useAccount()) return <Redirect href={signedInHref} />;
  // What is not public, such as a closed opening, may still open after sign-in.
  if (query.error?.code === 'not_found') return <Redirect href="/welcome" />;

  const header = (
    <Row spread wrap style={styles.header}>
      <Wordmark />
      {(query.data || query.error) && (
        <TextButton
          label={t('auth:signIn')}
          onPress={() => startAuthentication('/welcome', signedInHref)}
        />
      )}
    </Row>
  );
  return (
    <Screen title={title} header={header}>
      <QueryBody query={query}>{children}</QueryBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { padding: space.lg } });
