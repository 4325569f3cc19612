import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '../../constants/theme';
import { CountBadge } from './Badge';
import { Column, Divider, Row } from './Box';
import { Panel } from './Card';
import { Icon } from './Icon';
import { SwitchIndicator } from './SwitchIndicator';
import { Hint, Text } from './Text';
import { Touchable } from './Touchable';

const OPTION_ICONS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' },
};

/** A panel of rows separated by dividers. */
export function RowGroup({ children }) {
  return (
    <Panel gap={null} style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

/** Row padding for custom content. */
export const RowBody = ({ style, ...props }) => <Column style={[styles.body, style]} {...props} />;

/** A static row with a trailing `value` or `children`. */
export function InfoRow({
  icon,
  iconTone = 'soft',
  iconLabel,
  title,
  tone,
  hint,
  value,
  children,
}) {
  return (
    <RowBody>
      <Row gap="md">
        {icon && <Icon name={icon} tone={iconTone} label={iconLabel} />}
        <Row fill wrap spread gap="md" style={styles.texts}>
          <Column style={styles.title}>
            <Text tone={tone}>{title}</Text>
            {Boolean(hint) && <Hint>{hint}</Hint>}
          </Column>
          {Boolean(value) && <Hint>{value}</Hint>}
        </Row>
        {children}
      </Row>
    </RowBody>
  );
}

/** A row that navigates to `href` or calls `onPress`. */
export function LinkRow({ href, onPress, role, count, endIcon = 'chevron-forward', ...rowProps }) {
  return (
    <Touchable href={href} onPress={onPress} role={role}>
      <InfoRow {...rowProps}>
        <CountBadge count={count} />
        {endIcon && <Icon name={endIcon} size="sm" tone="soft" />}
      </InfoRow>
    </Touchable>
  );
}

/** A radio or checkbox row. */
export function OptionRow({ selected, onPress, role = 'radio', children }) {
  return (
    <Touchable role={role} aria-checked={selected} onPress={onPress}>
      <Row gap="md">
        <RowBody fill>{children}</RowBody>
        <Icon
          name={OPTION_ICONS[role][selected ? 'selected' : 'unselected']}
          size="lg"
          tone={selected ? 'brand' : 'edge'}
        />
      </Row>
    </Touchable>
  );
}

/** The whole row is the touch target; the indicator only displays `value`. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <Touchable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <InfoRow {...rowProps}>
        <SwitchIndicator value={value} />
      </InfoRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: space.xxs },
  body: { minHeight: size.target, paddingVertical: space.md - space.xxs, justifyContent: 'center' },
  // A `value` that does not fit beside the title wraps below it.
  texts: { rowGap: 0 },
  title: { maxWidth: '100%' },
});
