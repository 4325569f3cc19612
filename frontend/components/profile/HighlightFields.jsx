import { MAX_COUNT } from '@levelpitch/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { TextField, useFieldList } from '../form';
import { VisibilityField } from '../privacy/Visibility';
import { Button, Panel, Section, TextButton } from '../ui';

export function HighlightFields() {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldList('highlights');
  return (
    <Section
      title={t('profile:field.highlights')}
      hint={t('profile:hint.highlights')}
      aside={<VisibilityField field="highlights" />}
    >
      {fields.map(({ id }, index) => (
        <Panel key={id}>
          <TextField
            name={`highlights.${index}.url`}
            kind="link"
            label={t('profile:highlight.url')}
            aside={
              <TextButton tone="soft" label={t('common:remove')} onPress={() => remove(index)} />
            }
          />
          <TextField name={`highlights.${index}.title`} label={t('profile:highlight.title')} />
        </Panel>
      ))}
      {fields.length < MAX_COUNT.highlights && (
        <Button
          outlined
          icon="add"
          label={t('profile:highlight.add')}
          onPress={() => append({ url: '', title: '' })}
        />
      )}
    </Section>
  );
}
