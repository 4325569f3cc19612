import {
  CONTRACT_TYPES,
  CONTRACT_TYPES_BY_CATEGORY,
} from '@levelpitch/domain/vocabulary/contracts.js';
import { LICENCES_BY_CATEGORY } from '@levelpitch/domain/vocabulary/licences.js';
import { GAMES } from '@levelpitch/domain/vocabulary/people.js';
import { useI18n } from '../../hooks/useI18n';
import { ChoiceField, DateField, FieldPair, SelectField, TextField, useValue } from '../form';
import { Section } from '../ui';
import {
  CategoryAndRoleFields,
  CountryField,
  LevelField,
  PositionField,
} from '../vocabulary/fields';
import { PayFields } from './PayFields';

const CATEGORY_DEPENDENT_DEFAULTS = { position: null, licence: null, contractType: null };

/** Default values for a new opening, taken from its page. */
export const createBlankOpening = ({ country, city, level }) => ({
  ...CATEGORY_DEPENDENT_DEFAULTS,
  title: '',
  category: null,
  role: null,
  level,
  game: null,
  country,
  city,
  pay: null,
  closesOn: null,
  description: '',
  status: 'draft',
});

function RequirementFields() {
  const { t, getOptions } = useI18n();
  const category = useValue('category');
  const licences = LICENCES_BY_CATEGORY[category] ?? [];
  return (
    <Section gap="lg" title={t('openings:section.who')}>
      <CategoryAndRoleFields dependentDefaults={CATEGORY_DEPENDENT_DEFAULTS} />
      <PositionField single />
      <LevelField subject={category} />
      <ChoiceField
        optional
        name="game"
        label={t('finding:filter.game')}
        options={getOptions('game', GAMES)}
      />
      {licences.length > 0 && (
        <SelectField
          name="licence"
          label={t('openings:field.licence')}
          placeholder={t('openings:field.noLicence')}
          options={getOptions('licence', licences)}
        />
      )}
    </Section>
  );
}

function TermsFields() {
  const { t, getOptions } = useI18n();
  const contractTypes = CONTRACT_TYPES_BY_CATEGORY[useValue('category')] ?? CONTRACT_TYPES;
  return (
    <Section gap="lg" title={t('openings:section.terms')}>
      <FieldPair>
        <CountryField />
        <TextField name="city" kind="name" label={t('pages:field.city')} />
      </FieldPair>
      <FieldPair>
        <SelectField
          name="contractType"
          label={t('finding:filter.contractType')}
          options={getOptions('contractType', contractTypes)}
        />
        <DateField name="closesOn" label={t('openings:field.closesOn')} />
      </FieldPair>
      <PayFields />
    </Section>
  );
}

export function OpeningFields() {
  const { t } = useI18n();
  return (
    <>
      <TextField
        name="title"
        label={t('openings:field.title')}
        placeholder={t('openings:field.titleExample')}
      />
      <RequirementFields />
      <TermsFields />
      <TextField
        multiline
        tall
        name="description"
        label={t('openings:about')}
        hint={t('openings:field.descriptionHint')}
      />
    </>
  );
}
