import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPageForm } from '../pages/NewPageForm';
import { NewProfileForm } from '../profile/NewProfileForm';
import { Column, Hint, Icon, OptionRow, Row, RowGroup, Text } from '../ui';
import { NewGuardianForm } from '../youth/NewGuardianForm';

const ACCOUNT_TYPES = {
  professional: { icon: 'person-outline', CreateForm: NewProfileForm },
  organization: { icon: 'shield-outline', CreateForm: NewPageForm },
  guardian: { icon: 'shirt-outline', CreateForm: NewGuardianForm },
};

/** Creates a profile or a page, for a new or an existing account. */
export function Onboarding() {
  const { t } = useTranslation();
  const initialType = useLocalSearchParams().type === 'guardian' ? 'guardian' : 'professional';
  const [selectedType, setSelectedType] = useState(initialType);
  const { CreateForm } = ACCOUNT_TYPES[selectedType];
  return (
    <CreateForm>
      <RowGroup>
        {Object.entries(ACCOUNT_TYPES).map(([name, { icon }]) => (
          <OptionRow
            key={name}
            selected={name === selectedType}
            onPress={() => setSelectedType(name)}
          >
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
    </CreateForm>
  );
}
