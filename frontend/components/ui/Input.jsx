import { useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { colors, radius, size, space, type } from '../../constants/theme';
import { useLocale } from '../../store/locale';
import { Row } from './Box';
import { Icon } from './Icon';

export const INPUT_COLOR_PROPS = {
  placeholderTextColor: colors.soft,
  // Android draws this behind selected text without making it translucent.
  selectionColor: Platform.OS === 'android' ? colors.selection : colors.brand,
  cursorColor: colors.brand,
  selectionHandleColor: colors.brand,
  keyboardAppearance: 'dark',
};

/** Unlike `Text`, a native text input does not mirror its alignment in a right-to-left layout. */
export const useInputAlignment = () => useLocale().direction === 'rtl' && styles.rightAligned;

/** A text input with a leading `icon` and trailing `children`. `tall` enlarges a `multiline` one. */
export function Input({
  icon,
  label,
  invalid,
  multiline,
  tall,
  onFocus,
  onBlur,
  children,
  ...props
}) {
  const [hasFocus, setFocus] = useState(false);
  const alignmentStyle = useInputAlignment();
  return (
    <Row
      style={[
        controlStyles.box,
        hasFocus && styles.focused,
        invalid && controlStyles.invalid,
        children && styles.withButton,
      ]}
    >
      {icon && <Icon name={icon} tone="soft" />}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        multiline={multiline}
        // iOS then scrolls the form, not the input, to keep the caret above the keyboard.
        scrollEnabled={false}
        {...INPUT_COLOR_PROPS}
        onFocus={() => {
          setFocus(true);
          onFocus?.();
        }}
        onBlur={() => {
          setFocus(false);
          onBlur?.();
        }}
        style={[
          controlStyles.text,
          styles.input,
          alignmentStyle,
          multiline && styles.multiline,
          tall && styles.tall,
        ]}
        {...props}
      />
      {children}
    </Row>
  );
}

/** Styles shared by all form controls. */
export const controlStyles = StyleSheet.create({
  box: {
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: size.border,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
  },
  invalid: { borderColor: colors.danger },
  text: { fontFamily: type.body.fontFamily, fontSize: type.body.fontSize, color: colors.ink },
});

const styles = StyleSheet.create({
  // The container has the focus outline, so that it surrounds the icon too.
  input: { flex: 1, minWidth: 0, minHeight: size.target, outlineStyle: 'solid', outlineWidth: 0 },
  focused: {
    borderColor: colors.brand,
    outlineColor: colors.brand,
    outlineStyle: 'solid',
    outlineWidth: size.border,
  },
  multiline: {
    minHeight: size.textArea,
    paddingVertical: space.md,
    lineHeight: type.body.lineHeight,
    verticalAlign: 'top',
  },
  tall: { minHeight: 2 * size.textArea },
  rightAligned: { textAlign: 'right' },
  withButton: { paddingEnd: 0 },
});
