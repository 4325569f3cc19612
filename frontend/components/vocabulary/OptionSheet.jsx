import { fold } from '@levelpitch/domain/words/fold.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipGroup, Hint, Input, Sheet } from '../ui';

/** A searchable multi-select sheet for long lists such as countries. */
export function OptionSheet({ label, options, value, onChange, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = fold(text).trim();
  const matchingOptions = options.filter((option) => fold(option.label).includes(searchText));
  return (
    <Sheet
      tall
      title={label}
      onClose={onClose}
      header={
        <Input
          icon="search"
          label={t('common:search')}
          placeholder={t('common:search')}
          autoCorrect={false}
          value={text}
          onChangeText={setText}
        />
      }
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <ChipGroup
        multiple
        label={label}
        options={matchingOptions}
        value={value}
        onChange={onChange}
      />
      {matchingOptions.length === 0 && <Hint>{t('common:nothingMatches', { text })}</Hint>}
    </Sheet>
  );
}
