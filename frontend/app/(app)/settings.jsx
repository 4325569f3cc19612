import { LANGUAGE_NAMES } from '@levelpitch/domain/languages.js';
import { useTranslation } from 'react-i18next';
import { LanguageSheet } from '../../components/account/Language';
import { useSignOutAction } from '../../components/account/useSignOutAction';
import { Body, Screen } from '../../components/layout';
import { InfoRow, LinkRow, RowGroup, Section } from '../../components/ui';
import { useToggle } from '../../hooks/useToggle';
import { useAccount } from '../../store/session';

export default function Settings() {
  const { t, i18n } = useTranslation();
  const languages = useToggle();
  const signOut = useSignOutAction();
  return (
    <Screen title={t('common:nav.settings')}>
      <Body>
        <Section title={t('account:settings.account')}>
          <RowGroup>
            <InfoRow icon="mail-outline" title={t('auth:email')} value={useAccount().email} />
            <LinkRow
              icon="shield-checkmark-outline"
              title={t('account:verification.title')}
              href="/verification"
            />
            <LinkRow
              icon="language-outline"
              title={t('account:language')}
              value={LANGUAGE_NAMES[i18n.language]}
              onPress={languages.open}
            />
            <LinkRow icon="ban-outline" title={t('privacy:blocked.title')} href="/blocked" />
          </RowGroup>
        </Section>
        <RowGroup>
          <LinkRow
            icon="log-out-outline"
            iconTone="danger"
            tone="danger"
            endIcon={null}
            title={t('account:signOut.action')}
            onPress={signOut.run}
          />
        </RowGroup>
      </Body>
      {languages.isOpen && <LanguageSheet onClose={languages.close} />}
    </Screen>
  );
}
