import { LANGUAGE_NAMES } from '@levelpitch/domain/languages.js';
import { useTranslation } from 'react-i18next';
import { useSetLanguage } from '../../hooks/account';
import { useAction } from '../../hooks/useAction';
import { useToggle } from '../../hooks/useToggle';
import { Chip, SelectSheet } from '../ui';

const OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }));

export function LanguageSheet({ onClose }) {
  const { t, i18n } = useTranslation();
  const setLanguageAction = useAction(useSetLanguage());
  return (
    <SelectSheet
      title={t('account:language')}
      options={OPTIONS}
      value={i18n.language}
      onChange={setLanguageAction.run}
      onClose={onClose}
    />
  );
}

export function LanguageChip() {
  const { i18n } = useTranslation();
  const sheet = useToggle();
  return (
    <>
      <Chip icon="language-outline" label={LANGUAGE_NAMES[i18n.language]} onPress={sheet.open} />
      {sheet.isOpen && <LanguageSheet onClose={sheet.close} />}
    </>
  );
}
