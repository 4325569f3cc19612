import { useTranslation } from 'react-i18next';
import { Hint, InfoRow, Notice, RowGroup, Section } from '../ui';

/** Explains why fields are withheld, and lists those that an unlock would reveal. */
export function WithheldFields({ profile: { name, anonymous, unlocked, lockedFields } }) {
  const { t } = useTranslation();
  if (unlocked)
    return <Notice icon="lock-open-outline" message={t('privacy:unlock.inConfidence')} />;
  if (lockedFields.length === 0)
    return (
      anonymous && <Notice icon="eye-off-outline" message={t('privacy:isAnonymous', { name })} />
    );

  return (
    <Section title={t('privacy:unlock.after')}>
      <RowGroup>
        {lockedFields.map((field) => (
          <InfoRow
            key={field}
            icon="lock-closed"
            iconTone="brand"
            title={t(`profile:field.${field}`)}
          />
        ))}
      </RowGroup>
      <Hint>{t('privacy:unlock.told', { name })}</Hint>
    </Section>
  );
}
