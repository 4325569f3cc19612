import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radius, size, space, type } from '../../constants/theme';
import { Row } from './Box';
import { Icon } from './Icon';

/** A text input with a leading `icon` and trailing `children`. */
export function Input({ icon, label, invalid, multiline, onFocus, onBlur, children, ...props }) {
  const [hasFocus, setFocus] = useState(false);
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
        placeholderTextColor={colors.soft}
        selectionColor={colors.brand}
        keyboardAppearance="dark"
        onFocus={() => {
          setFocus(true);
          onFocus?.();
        }}
        onBlur={() => {
          setFocus(false);
          onBlur?.();
        }}
        style={[controlStyles.text, styles.input, multiline && styles.multiline]}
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
  // The container's border indicates focus instead of the browser's outline.
  input: { flex: 1, minWidth: 0, minHeight: size.target, outlineStyle: 'solid', outlineWidth: 0 },
  focused: { borderColor: colors.brand },
  multiline: {
    minHeight: size.textArea,
    paddingVertical: space.md,
    lineHeight: type.body.lineHeight,
    verticalAlign: 'top',
  },
  withButton: { paddingEnd: 0 },
});
