import { useTranslation } from 'react-i18next';
import { useOperator } from '../../hooks/settings';
import { Body, Screen } from '../layout';
import { CardsSkeleton, Column, Icon, Panel, QueryResult, Row, Section, Text } from '../ui';

/** The clauses of each document in `legal.json`, in order, each with its icon. */
const CLAUSE_ICONS = {
  terms: {
    adults: 'person-outline',
    honesty: 'checkmark-done-outline',
    money: 'cash-outline',
    discretion: 'eye-off-outline',
    youth: 'shirt-outline',
    content: 'images-outline',
    moderation: 'flag-outline',
  },
  privacy: {
    stored: 'server-outline',
    visible: 'eye-outline',
    youth: 'shirt-outline',
    moderators: 'flag-outline',
    processors: 'share-social-outline',
    rights: 'download-outline',
  },
  safety: {
    money: 'cash-outline',
    badge: 'shield-checkmark-outline',
    anonymity: 'eye-off-outline',
    parents: 'shirt-outline',
    abroad: 'airplane-outline',
    report: 'flag-outline',
  },
};

function Operator() {
  const { t } = useTranslation();
  return (
    <Section title={t('legal:operator')}>
      <QueryResult query={useOperator()} skeleton={<CardsSkeleton count={1} />}>
        {({ name, contact }) => (
          <Panel gap="xxs">
            <Text variant="strong">{name}</Text>
            <Text selectable tone="soft">
              {contact}
            </Text>
          </Panel>
        )}
      </QueryResult>
    </Section>
  );
}

export function LegalDocument({ name }) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`legal:${name}.title`)}>
      <Body>
        {Object.entries(CLAUSE_ICONS[name]).map(([clause, icon]) => (
          <Panel key={clause} gap="sm">
            <Row gap="md">
              <Icon name={icon} size="lg" tone="brand" />
              <Column fill>
                <Text variant="strong" role="heading" aria-level={2}>
                  {t(`legal:${name}.${clause}.title`)}
                </Text>
              </Column>
            </Row>
            <Text tone="soft">{t(`legal:${name}.${clause}.text`)}</Text>
          </Panel>
        ))}
        <Operator />
      </Body>
    </Screen>
  );
}
