import {
  effectiveVisibility,
  IDENTIFYING_FIELDS,
  VISIBILITIES,
} from '@levelpitch/domain/visibility.js';
import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../hooks/profiles';
import { useAction } from '../../hooks/useAction';
import { useToggle } from '../../hooks/useToggle';
import { useField, useValue } from '../form';
import { LinkRow, Notice, SelectSheet, TextButton } from '../ui';

const ICONS = { public: 'eye-outline', unlocked: 'lock-closed-outline', hidden: 'eye-off-outline' };

/** The visibility picker for `field`. `Trigger` is the control that shows and opens it. */
function Visibility({ field, value, anonymous, isSaving, onChange, Trigger = VisibilityButton }) {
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
      <Trigger
        name={name}
        icon={ICONS[effectiveValue]}
        state={t(isSaving ? 'common:saving' : `privacy:visibility.${effectiveValue}.title`)}
        open={sheet.open}
      />
      {sheet.isOpen && !isSaving && (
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

function VisibilityButton({ name, icon, state, open }) {
  const { t } = useTranslation();
  return (
    <TextButton
      tone="soft"
      icon={icon}
      label={state}
      description={t('privacy:visibility.of', { name, state })}
      onPress={open}
    />
  );
}

export const VisibilityRow = ({ name, icon, state, open }) => (
  <LinkRow icon={icon} title={name} value={state} onPress={open} />
);

/** The visibility picker beside a field of the profile form, which is saved with that form. */
export function VisibilityField({ field }) {
  const { value, onChange } = useField(`fieldVisibility.${field}`);
  return (
    <Visibility field={field} value={value} anonymous={useValue('anonymous')} onChange={onChange} />
  );
}

/** A visibility picker that saves at once. */
export function VisibilitySetting({ profile: { id, anonymous, fieldVisibility }, field, Trigger }) {
  const save = useAction(useUpdateProfile(id));
  return (
    <Visibility
      field={field}
      value={fieldVisibility[field]}
      anonymous={anonymous}
      isSaving={save.isBusy}
      onChange={(value) => save.run({ fieldVisibility: { [field]: value } })}
      Trigger={Trigger}
    />
  );
}
