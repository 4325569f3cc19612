import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { FormattedText, LinkRow, RowGroup, Section } from '../ui';

export function PageAbout({ page }) {
  const { t } = useTranslation();
  return (
    <>
      {page.about && (
        <Section title={t('pages:field.about')}>
          <FormattedText text={page.about} />
        </Section>
      )}
      {page.website && (
        <RowGroup>
          <LinkRow
            role="link"
            icon="globe-outline"
            endIcon="open-outline"
            title={new URL(page.website).hostname}
            onPress={() => openURL(page.website)}
          />
        </RowGroup>
      )}
    </>
  );
}
