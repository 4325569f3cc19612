import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import BottomSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space, width } from '../../constants/theme';
import { useSheetFocus } from '../../hooks/focus';
import { useBottomInset, useHeaderVisibilityStyle } from '../../hooks/keyboard';
import { useLayout } from '../../hooks/useLayout';
import { Column, Row } from './Box';
import { IconButton } from './Button';
import { Overlays } from './Overlays';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';
import { EnteringView } from './Transitions';

/**
 * Open while mounted: a bottom sheet on phones, a dialog in the wide layout. `tall` fixes the
 * height. `hasForm` disables closing by dragging or by pressing the backdrop. A sheet inside another
 * must close first: closing both at once blocks all touches on iOS.
 */
export function Sheet({ title, aside, onClose, header, footer, tall, hasForm, children }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const headVisibilityStyle = useHeaderVisibilityStyle();
  const focusProps = useSheetFocus();
  const sheet = useRef(null);
  useEffect(() => {
    // The sheet avoids only a keyboard that opens after it.
    Keyboard.dismiss();
    sheet.current.open();
  }, []);

  return (
    <BottomSheet
      ref={sheet}
      onClose={onClose}
      draggable={!hasForm && !isWide}
      closeOnPressMask={!hasForm}
      openDuration={0}
      closeDuration={0}
      customModalProps={{
        onRequestClose: onClose,
        statusBarTranslucent: true,
        supportedOrientations: ['portrait', 'landscape'],
        'aria-label': title,
      }}
      customAvoidingViewProps={{ behavior: 'padding' }}
      customStyles={{
        wrapper: [styles.scrim, { paddingTop: top, paddingLeft: left, paddingRight: right }],
        container: [styles.sheet, tall && styles.tall, isWide && styles.dialog],
        draggableIcon: styles.handle,
      }}
    >
      <EnteringView
        from="bottom"
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        style={[styles.content, { paddingBottom: isWide ? 0 : bottomInset }]}
        {...focusProps}
      >
        <Row style={[styles.head, headVisibilityStyle]}>
          <Text variant="title" role="heading" style={styles.title}>
            {title}
          </Text>
          {aside}
          <IconButton icon="close" label={t('common:close')} onPress={onClose} />
        </Row>
        {header && (
          <Column gap="md" style={styles.header}>
            {header}
          </Column>
        )}
        <ScrollArea contentContainerStyle={styles.body}>{children}</ScrollArea>
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </EnteringView>
      <Overlays />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // On the web, a drag that selects text does not reach the sheet's pan responder.
  scrim: { backgroundColor: colors.scrim, userSelect: 'none' },
  sheet: {
    height: 'auto',
    maxHeight: '92%',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderTopWidth: size.border,
    borderColor: colors.line,
    backgroundColor: colors.canvas,
  },
  tall: { height: '92%' },
  dialog: {
    position: 'absolute',
    top: '8%',
    maxHeight: '84%',
    alignSelf: 'center',
    width: width.sheet,
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: colors.chalk,
  },
  handle: { backgroundColor: colors.chalk, marginBottom: space.xxs },
  content: { flexGrow: 1, flexShrink: 1, userSelect: 'text' },
  head: { paddingStart: space.lg, paddingEnd: space.xs, paddingVertical: space.sm },
  title: { flex: 1 },
  header: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: {
    padding: space.lg,
    paddingTop: space.md,
    borderTopWidth: size.border,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
});
