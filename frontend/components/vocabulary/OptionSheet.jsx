import { fold } from '@levelpitch/domain/words/fold.js';
import { useState } from 'react';
import { useI18n } from '../../hooks/useI18n';
import { Button, Hint, Input, OptionRow, Row, RowGroup, Sheet, Text, toggleItem } from '../ui';

/** A searchable multi-select sheet for long lists such as countries. */
export function OptionSheet({ label, options, value, onChange, onClose }) {
  const { t, formatNumber } = useI18n();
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
      {matchingOptions.length === 0 ? (
        <Hint>{t('common:nothingMatches', { text })}</Hint>
      ) : (
        <RowGroup>
          {matchingOptions.map((option) => (
            <OptionRow
              key={option.value}
              role="checkbox"
              selected={value.includes(option.value)}
              onPress={() => onChange(toggleItem(value, option.value))}
            >
              <Row spread>
                <Text tone={option.count === 0 ? 'soft' : 'ink'}>{option.label}</Text>
                {option.count !== undefined && <Hint>{formatNumber(option.count)}</Hint>}
              </Row>
            </OptionRow>
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
