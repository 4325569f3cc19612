import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmDiscard } from '../../hooks/useLeaveGuard';
import { useIsDirty } from '../form';
import { NewPageForm } from '../pages/NewPageForm';
import { NewProfileForm } from '../profile/NewProfileForm';
import { Column, Hint, Icon, LinkRow, OptionRow, Row, RowGroup, Text } from '../ui';
import { NewGuardianForm } from '../youth/NewGuardianForm';

const ACCOUNT_TYPES = {
  professional: { icon: 'person-outline', CreateForm: NewProfileForm },
  organization: { icon: 'shield-outline', CreateForm: NewPageForm },
  guardian: { icon: 'shirt-outline', CreateForm: NewGuardianForm },
};

/** Each type has its own form, so selecting another discards what was typed. */
function AccountTypeOptions({ selectedType, onSelect }) {
  const { t } = useTranslation();
  const isDirty = useIsDirty();
  const confirmDiscard = useConfirmDiscard();

  async function selectType(type) {
    if (type === selectedType) return;
    if (!isDirty || (await confirmDiscard())) onSelect(type);
  }

  return (
    <RowGroup>
      {Object.entries(ACCOUNT_TYPES).map(([name, { icon }]) => (
        <OptionRow key={name} selected={name === selectedType} onPress={() => selectType(name)}>
          <Row gap="md">
            <Icon name={icon} size="lg" tone="brand" />
            <Column fill>
              <Text variant="strong">{t(`account:onboarding.${name}.title`)}</Text>
              <Hint>{t(`account:onboarding.${name}.hint`)}</Hint>
            </Column>
          </Row>
        </OptionRow>
      ))}
    </RowGroup>
  );
}

/** Creates a profile or a page, for a new or an existing account. */
export function Onboarding() {
  const { t } = useTranslation();
  const initialType = useLocalSearchParams().type === 'guardian' ? 'guardian' : 'professional';
  const [selectedType, setSelectedType] = useState(initialType);
  const { CreateForm } = ACCOUNT_TYPES[selectedType];
  return (
    <CreateForm>
      <AccountTypeOptions selectedType={selectedType} onSelect={setSelectedType} />
      {selectedType === 'organization' && (
        <RowGroup>
          <LinkRow
            icon="people-outline"
            title={t('members:join.action')}
            hint={t('members:join.hint')}
            href="/join"
          />
        </RowGroup>
      )}
    </CreateForm>
  );
}
