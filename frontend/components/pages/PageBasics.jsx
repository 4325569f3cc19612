import { PAGE_TYPES } from '@levelpitch/domain/pages.js';
import { useI18n } from '../../hooks/useI18n';
import { ChoiceField, TextField, useValue } from '../form';
import { CountryField, LevelField } from '../vocabulary/fields';

/** The required page fields, which are also the ones that moderators verify. */
export function PageBasics() {
  const { t, getOptions } = useI18n();
  return (
    <>
      <ChoiceField
        name="type"
        label={t('pages:field.type')}
        options={getOptions('pageType', PAGE_TYPES)}
      />
      <TextField
        name="name"
        kind="name"
        autoComplete="organization"
        label={t('pages:field.name')}
      />
      <CountryField />
      {useValue('type') === 'club' && <LevelField subject="club" />}
    </>
  );
}
