import { CONTRACT_TYPES_BY_CATEGORY } from '@levelpitch/domain/vocabulary/contracts.js';
import { CONFEDERATIONS, COUNTRIES } from '@levelpitch/domain/vocabulary/countries.js';
import { LICENCES_BY_CATEGORY } from '@levelpitch/domain/vocabulary/licences.js';
import { FEET, GAMES, READINESS } from '@levelpitch/domain/vocabulary/people.js';
import { useI18n } from '../../hooks/useI18n';
import { ChoiceField, ControlField, NumberField, PhotoField, TextField, useValue } from '../form';
import { VisibilityField } from '../privacy/Visibility';
import { Section } from '../ui';
import {
  CategoryAndRoleFields,
  CountryField,
  CurrencyField,
  LevelField,
  PositionField,
} from '../vocabulary/fields';
import { MultiSelect } from '../vocabulary/MultiSelect';

const CATEGORY_DEPENDENT_DEFAULTS = {
  positions: [],
  licences: [],
  'expectations.contractTypes': [],
};
const PROFILE_PLACEHOLDER = { kind: 'profile' };

export function FootballFields() {
  const { t, getOptions } = useI18n();
  const category = useValue('category');
  return (
    <Section gap="lg" title={t('profile:section.football')}>
      <CategoryAndRoleFields dependentDefaults={CATEGORY_DEPENDENT_DEFAULTS} />
      <PositionField />
      <LevelField subject={category} />
      <ChoiceField
        optional
        name="readiness"
        label={t('finding:filter.readiness')}
        options={getOptions('readiness', READINESS)}
      />
      <ChoiceField
        optional
        name="game"
        label={t('finding:filter.game')}
        options={getOptions('game', GAMES)}
      />
      {category === 'player' ? (
        <>
          <ChoiceField
            optional
            name="foot"
            label={t('finding:filter.foot')}
            options={getOptions('foot', FEET)}
          />
          <NumberField
            name="birthYear"
            inputMode="numeric"
            label={t('profile:field.birthYear')}
            hint={t('profile:hint.birthYear')}
            aside={<VisibilityField field="age" />}
          />
        </>
      ) : (
        <ControlField
          Control={MultiSelect}
          name="licences"
          label={t('profile:field.licences')}
          options={getOptions('licence', LICENCES_BY_CATEGORY[category])}
          aside={<VisibilityField field="licences" />}
        />
      )}
    </Section>
  );
}

export function NameAndPhotoFields({ nameHint }) {
  const { t } = useI18n();
  return (
    <>
      <TextField
        name="realName"
        kind="name"
        autoComplete="name"
        label={t('profile:field.realName')}
        hint={nameHint}
        aside={<VisibilityField field="realName" />}
      />
      <PhotoField
        party={PROFILE_PLACEHOLDER}
        label={t('profile:field.photo')}
        aside={<VisibilityField field="photo" />}
      />
    </>
  );
}

export function IdentityFields() {
  const { t } = useI18n();
  return (
    <Section gap="lg" title={t('profile:section.you')}>
      <TextField
        name="alias"
        kind="name"
        label={t('profile:field.alias')}
        hint={t('profile:hint.alias')}
      />
      <NameAndPhotoFields nameHint={t('profile:hint.realName')} />
      <TextField
        multiline
        name="bio"
        label={t('profile:field.bio')}
        aside={<VisibilityField field="bio" />}
      />
      <CountryField aside={<VisibilityField field="country" />} />
      <TextField
        name="area"
        kind="name"
        label={t('profile:field.area')}
        hint={t('profile:hint.area')}
      />
    </Section>
  );
}

export function ExpectationFields() {
  const { t, getOptions, getSortedOptions } = useI18n();
  const contractTypes = getOptions(
    'contractType',
    CONTRACT_TYPES_BY_CATEGORY[useValue('category')],
  );
  const regions = [
    ...getOptions('movesTo', CONFEDERATIONS),
    ...getSortedOptions('country', COUNTRIES),
  ];
  return (
    <Section
      gap="lg"
      title={t('profile:field.expectations')}
      aside={<VisibilityField field="expectations" />}
    >
      <ChoiceField
        multiple
        name="expectations.contractTypes"
        label={t('finding:filter.contractType')}
        options={contractTypes}
      />
      <ControlField
        Control={MultiSelect}
        name="expectations.regions"
        label={t('finding:filter.movesTo')}
        options={regions}
        previewCount={CONFEDERATIONS.length}
      />
      <NumberField
        name="expectations.salaryMin"
        label={t('profile:field.salaryMin')}
        aside={<VisibilityField field="salary" />}
      />
      <CurrencyField name="expectations.currency" />
    </Section>
  );
}
