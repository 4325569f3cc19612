import { LANGUAGE_NAMES } from '@levelpitch/domain/languages.js';
import { useTranslation } from 'react-i18next';
import { LanguageSheet } from '../../../components/account/Language';
import { Body, Screen } from '../../../components/layout';
import { ExportRow } from '../../../components/settings/ExportRow';
import { SignOutAndDeleteRows } from '../../../components/settings/SignOutAndDeleteRows';
import { LinkRow, RowGroup, Section } from '../../../components/ui';
import { useToggle } from '../../../hooks/useToggle';
import { useAccount } from '../../../store/session';

export default function Settings() {
  const { t, i18n } = useTranslation();
  const languageSheet = useToggle();
  return (
    <Screen title={t('common:nav.settings')}>
      <Body>
        <Section title={t('settings:sections.account')}>
          <RowGroup>
            <LinkRow
              icon="mail-outline"
              title={t('auth:email')}
              value={useAccount().email}
              href="/settings/email"
            />
            <LinkRow icon="key-outline" title={t('auth:password')} href="/settings/password" />
            <LinkRow
              icon="phone-portrait-outline"
              title={t('settings:devices.title')}
              href="/settings/devices"
            />
            <LinkRow
              icon="shield-checkmark-outline"
              title={t('account:verification.title')}
              href="/verification"
            />
          </RowGroup>
        </Section>
        <Section title={t('settings:sections.preferences')}>
          <RowGroup>
            <LinkRow
              icon="language-outline"
              title={t('account:language')}
              value={LANGUAGE_NAMES[i18n.language]}
              onPress={languageSheet.open}
            />
            <LinkRow
              icon="notifications-outline"
              title={t('common:nav.notifications')}
              href="/notification-settings"
            />
          </RowGroup>
        </Section>
        <Section title={t('settings:sections.privacy')}>
          <RowGroup>
            <LinkRow icon="ban-outline" title={t('privacy:blocked.title')} href="/blocked" />
            <ExportRow />
            <LinkRow icon="help-buoy-outline" title={t('legal:safety.title')} href="/safety" />
            <LinkRow
              icon="lock-closed-outline"
              title={t('legal:privacy.title')}
              href="/privacy-notice"
            />
            <LinkRow icon="document-text-outline" title={t('legal:terms.title')} href="/terms" />
          </RowGroup>
        </Section>
        <SignOutAndDeleteRows />
      </Body>
      {languageSheet.isOpen && <LanguageSheet onClose={languageSheet.close} />}
    </Screen>
  );
}
