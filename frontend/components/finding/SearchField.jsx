import { MAX_LENGTH } from '@levelpitch/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Column, IconButton, Input, Row } from '../ui';

export function SearchField({ finder, children, ...input }) {
  const { t } = useTranslation();
  return (
    <Row accessibilityRole="search">
      <Column fill>
        <Input
          icon="search"
          label={t('common:search')}
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          maxLength={MAX_LENGTH.query}
          value={finder.text}
          onChangeText={finder.setText}
          onSubmitEditing={finder.submitText}
          // On a phone, submitting dismisses the keyboard so that the results are visible.
          blurOnSubmit={Platform.OS !== 'web'}
          {...input}
        >
          {Boolean(finder.text) && (
            <IconButton
              icon="close-circle"
              tone="soft"
              label={t('common:clear')}
              onPress={() => finder.setText('')}
            />
          )}
        </Input>
      </Column>
      {children}
    </Row>
  );
}
