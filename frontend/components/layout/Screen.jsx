import { use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space, width } from '../../constants/theme';
import { useScreenFocus } from '../../hooks/focus';
import { useBottomInset } from '../../hooks/keyboard';
import { useDocumentTitle } from '../../hooks/useDocumentTitle';
import { useLayout } from '../../hooks/useLayout';
import { ActorContext, useIsOwn } from '../../store/session';
import { Column, DetailSkeleton, QueryResult, ScrollArea } from '../ui';
import { useRefreshControl } from '../ui/useRefreshControl';
import { ActorBanner } from './ActorBanner';
import { BackHeader } from './Header';
import { OfflineBanner } from './OfflineBanner';

/**
 * Layout of every screen: avoids safe areas and the keyboard, and limits the content width unless
 * `full`. `header` defaults to a back button and `title`. The screen acts as `actorId` if that is
 * one of the account's actors.
 */
export function Screen({
  title,
  actions,
  header = <BackHeader title={title}>{actions}</BackHeader>,
  full,
  actorId,
  children,
}) {
  const { top, left, right } = useSafeAreaInsets();
  const focusProps = useScreenFocus();
  const routeActorId = use(ActorContext);
  useDocumentTitle(title);
  return (
    <ActorContext value={useIsOwn(actorId) ? actorId : routeActorId}>
      <KeyboardAvoidingView
        behavior="padding"
        role="main"
        style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        <OfflineBanner />
        <ActorBanner />
        <Column fill style={!full && styles.column} {...focusProps}>
          {header}
          {children}
        </Column>
      </KeyboardAvoidingView>
    </ActorContext>
  );
}

/**
 * The scrollable content of a screen, with pull to refresh if `refreshable`. With `fitContent`, a
 * `Footer` follows short content directly.
 */
export function Body({ refreshable = true, fitContent, style, children }) {
  const { bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl();
  return (
    <ScrollArea
      refreshControl={refreshable ? refreshControl : undefined}
      style={fitContent && styles.fitContent}
      contentContainerStyle={[styles.body, { paddingBottom: space.xl + bottom }, style]}
    >
      {children}
    </ScrollArea>
  );
}

/** The fixed bar that holds a screen's main action. */
export function Footer({ children }) {
  const bottomInset = useBottomInset();
  const { isWide } = useLayout();
  return (
    <View
      style={[
        styles.footer,
        isWide && styles.wideFooter,
        { paddingBottom: space.lg + bottomInset },
      ]}
    >
      {children}
    </View>
  );
}

/** `QueryResult` for `children` that render their own `Body` and `Footer`. */
export function QueryBody({ query, skeleton = <DetailSkeleton />, children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <Body>
      <QueryResult query={query} skeleton={skeleton} />
    </Body>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.canvas },
  column: { width: '100%', maxWidth: width.column, alignSelf: 'center' },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
  fitContent: { flexGrow: 0 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: size.border,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  wideFooter: { paddingVertical: space.lg, backgroundColor: colors.canvas },
});
