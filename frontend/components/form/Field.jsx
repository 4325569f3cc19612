import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { Column, ErrorText, Hint, Row, Text, useScrollToView } from '../ui';

/**
 * Wraps a control with its label and its hint or `errorMessage`. `registerInput` lets a failed
 * submit scroll to the field and focus `inputRef`, or the field itself if it has no text input.
 */
export function Field({ label, aside, hint, errorMessage, registerInput, inputRef, children }) {
  const containerRef = useRef(null);
  const scrollToView = useScrollToView();

  useImperativeHandle(registerInput, () => ({
    focus() {
      (inputRef ?? containerRef).current.focus();
      scrollToView?.(containerRef.current);
    },
  }));

  return (
    <Column ref={containerRef} tabIndex={-1} gap="xs" style={styles.field}>
      {label && (
        <Row spread>
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
          {aside && <Column style={styles.aside}>{aside}</Column>}
        </Row>
      )}
      {children}
      {errorMessage ? <ErrorText>{errorMessage}</ErrorText> : hint && <Hint>{hint}</Hint>}
    </Column>
  );
}

/** Two fields in a row, wrapping when too narrow. */
export const FieldPair = ({ children: [first, second] }) => (
  <Row wrap top gap="md">
    <Column style={styles.half}>{first}</Column>
    <Column style={styles.half}>{second}</Column>
  </Row>
);

const MIN_FIELD_WIDTH = 150;

const styles = StyleSheet.create({
  field: { outlineStyle: 'solid', outlineWidth: 0 },
  label: { minWidth: 0 },
  aside: { marginVertical: -space.md, maxWidth: '60%' },
  half: { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH },
});
