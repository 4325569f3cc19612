import { COUNTRIES } from '@levelpitch/domain/vocabulary/countries.js';
import { CURRENCIES } from '@levelpitch/domain/vocabulary/contracts.js';
import { LEVELS } from '@levelpitch/domain/vocabulary/levels.js';
import { POSITIONS_BY_CATEGORY } from '@levelpitch/domain/vocabulary/positions.js';
import { CATEGORIES, ROLES_BY_CATEGORY } from '@levelpitch/domain/vocabulary/roles.js';
import { useMemo } from 'react';
import { useI18n } from '../../hooks/useI18n';
import { ChoiceField, ControlField, SelectField, useSetValues, useValue } from '../form';
import { ChipGroup } from '../ui';
import { CategoryTiles } from './CategoryTiles';
import { LevelGuideButton } from './LevelGuide';
import { Pitch } from './Pitch';

const CURRENCY_OPTIONS = CURRENCIES.map((code) => ({ value: code, label: code }));

/** Changing the category resets the role and applies `dependentDefaults`. */
export function CategoryAndRoleFields({ dependentDefaults }) {
  const { t, getOptions } = useI18n();
  const category = useValue('category');
  const setValues = useSetValues();

  function resetDependentFields(newValue) {
    setValues({ ...dependentDefaults, role: newValue === 'player' ? newValue : null });
  }
  return (
    <>
      <ControlField
        Control={CategoryTiles}
        name="category"
        label={t('finding:filter.category')}
        options={getOptions('category', CATEGORIES)}
        onChanged={resetDependentFields}
      />
      {category && (
        <ChoiceField
          name="role"
          label={t('finding:filter.role')}
          options={getOptions('role', ROLES_BY_CATEGORY[category])}
        />
      )}
    </>
  );
}

function Positions({ category, ...controlProps }) {
  const { getOptions } = useI18n();
  if (category === 'player') return <Pitch {...controlProps} />;
  return (
    <ChipGroup
      multiple
      options={getOptions('position', POSITIONS_BY_CATEGORY[category])}
      {...controlProps}
    />
  );
}

const OnePosition = ({ value, onChange, ...props }) => (
  <Positions
    value={value ? [value] : []}
    onChange={(newValue) => onChange(newValue.at(-1) ?? null)}
    {...props}
  />
);

/** Edits `positions`, or `position` if `single`: the pitch for players, specialisms for staff. */
export function PositionField({ single }) {
  const { t } = useI18n();
  const category = useValue('category');
  if (!category) return null;
  const label = t(category === 'player' ? 'finding:filter.position' : 'finding:filter.specialism');
  return (
    <ControlField
      Control={single ? OnePosition : Positions}
      name={single ? 'position' : 'positions'}
      label={label}
      category={category}
    />
  );
}

export function LevelField({ subject }) {
  const { t, getOptions } = useI18n();
  return (
    <SelectField
      name="level"
      label={t('finding:filter.level')}
      aside={<LevelGuideButton subject={subject} />}
      options={getOptions('level', LEVELS)}
    />
  );
}

export function CountryField(props) {
  const { t, getSortedOptions } = useI18n();
  const countries = useMemo(() => getSortedOptions('country', COUNTRIES), [getSortedOptions]);
  return (
    <SelectField
      name="country"
      label={t('finding:filter.country')}
      options={countries}
      {...props}
    />
  );
}

export function CurrencyField({ name }) {
  const { t } = useI18n();
  return <SelectField name={name} label={t('common:currency')} options={CURRENCY_OPTIONS} />;
}
