import {
  effectiveVisibility,
  IDENTIFYING_FIELDS,
  VISIBILITIES,
} from '@levelpitch/domain/visibility.js';
import { useTranslation } from 'react-i18next';
import { useToggle } from '../../hooks/useToggle';
import { useField, useValue } from '../form';
import { LinkRow, Notice, SelectSheet, TextButton } from '../ui';

const ICONS = { public: 'eye-outline', unlocked: 'lock-closed-outline', hidden: 'eye-off-outline' };

/** The visibility picker for `field`. `children` is a render function for its trigger. */
function Visibility({ field, value, anonymous, onChange, children }) {
  const { t } = useTranslation();
  const sheet = useToggle();
  const name = t(`profile:field.${field}`);
  const effectiveValue = effectiveVisibility(
    { anonymous, fieldVisibility: { [field]: value } },
    field,
  );
  const options = VISIBILITIES.map((option) => ({
    value: option,
    label: t(`privacy:visibility.${option}.title`),
    hint: t(`privacy:visibility.${option}.hint`),
  }));

  return (
    <>
      {children({
        name,
        icon: ICONS[effectiveValue],
        state: t(`privacy:visibility.${effectiveValue}.title`),
        open: sheet.open,
      })}
      {sheet.isOpen && (
        <SelectSheet
          title={name}
          options={options}
          value={value}
          onChange={onChange}
          onClose={sheet.close}
        >
          {anonymous && (
            <Notice
              message={t(
                IDENTIFYING_FIELDS.includes(field)
                  ? 'privacy:visibility.capped'
                  : 'privacy:visibility.verifiedOnly',
              )}
            />
          )}
        </SelectSheet>
      )}
    </>
  );
}

/** The visibility picker beside a field of the profile form. */
export function VisibilityField({ field }) {
  const { t } = useTranslation();
  const { value, onChange } = useField(`fieldVisibility.${field}`);
  return (
    <Visibility field={field} value={value} anonymous={useValue('anonymous')} onChange={onChange}>
      {({ name, icon, state, open }) => (
        <TextButton
          tone="soft"
          icon={icon}
          label={state}
          description={t('privacy:visibility.of', { name, state })}
          onPress={open}
        />
      )}
    </Visibility>
  );
}

export const VisibilityRow = (props) => (
  <Visibility {...props}>
    {({ name, icon, state, open }) => (
      <LinkRow icon={icon} title={name} value={state} onPress={open} />
    )}
  </Visibility>
);
