import { useTranslation } from 'react-i18next';
import { Body, Screen } from '../components/layout';
import { Section, Text } from '../components/ui';

const CLAUSES = ['adults', 'honesty', 'money', 'discretion', 'moderation'];

export default function Terms() {
  const { t } = useTranslation();
  return (
    <Screen title={t('legal:terms.title')}>
      <Body>
        {CLAUSES.map((clause) => (
          <Section key={clause} title={t(`legal:terms.${clause}.title`)}>
            <Text>{t(`legal:terms.${clause}.text`)}</Text>
          </Section>
        ))}
      </Body>
    </Screen>
  );
}
