import { check } from '@levelpitch/domain/inputs/check.js';
import { getYouthInput } from '@levelpitch/domain/inputs/youth.js';
import { FEET, GAMES } from '@levelpitch/domain/vocabulary/people.js';
import { getBirthYearRange, listYears } from '@levelpitch/domain/youth.js';
import { useTranslation } from 'react-i18next';
import { ChoiceField, ControlField, FieldPair, NumberField, useValue } from '../form';
import { Column, Hint, Panel, Section } from '../ui';
import { CountryField, LevelField } from '../vocabulary/fields';
import { Pitch } from '../vocabulary/Pitch';
import { YouthSummary } from './YouthSummary';

const TIMING_GATE_FRACTION_DIGITS = 3;

/** Renders the form's values as a page will see them, once they are valid. */
export function YouthPreview({ alias }) {
  const { t } = useTranslation();
  const { data } = check(getYouthInput(new Date()), useValue());
  if (!data) return null;
  return (
    <Section title={t('youth:form.preview')}>
      <Panel>
        <YouthSummary youth={{ ...data, alias }} />
      </Panel>
    </Section>
  );
}

export function YouthFields() {
  const { t } = useTranslation();
  const createOptions = (group, values) =>
    values.map((value) => ({ value, label: t(`youth:${group}.${value}`) }));
  const birthYears = listYears(getBirthYearRange(new Date())).map((year) => ({
    value: Number(year),
    label: year,
  }));

  return (
    <>
      <ChoiceField name="birthYear" label={t('finding:filter.birthYear')} options={birthYears} />
      <ControlField Control={Pitch} name="positions" label={t('finding:filter.position')} />
      <Column gap="xs">
        <LevelField subject="club" />
        <Hint>{t('youth:form.levelHint')}</Hint>
      </Column>
      <CountryField />
      <ChoiceField
        optional
        name="game"
        label={t('finding:filter.game')}
        options={createOptions('game', GAMES)}
      />
      <Section title={t('youth:form.metrics')} gap="md">
        <FieldPair>
          <NumberField name="metrics.heightCm" label={t('youth:form.height')} />
          <NumberField
            name="metrics.sprint30mSec"
            maxFractionDigits={TIMING_GATE_FRACTION_DIGITS}
            label={t('youth:form.sprint')}
          />
        </FieldPair>
        <ChoiceField
          optional
          name="metrics.dominantFoot"
          label={t('finding:filter.foot')}
          options={createOptions('foot', FEET)}
        />
      </Section>
    </>
  );
}
