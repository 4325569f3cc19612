import { useTranslation } from 'react-i18next';
import { useDeleteSearch, useUpdateSearch } from '../../hooks/finding';
import { useAction } from '../../hooks/useAction';
import { joinDetails } from '../../hooks/useI18n';
import { Card, Column, CornerGap, Hint, IconButton, Row, Status, SwitchRow, Text } from '../ui';
import { useSearchLabel } from './useChipLabel';

export function SavedSearchCard({ saved: { id, name, list, search, dailyEmail, newCount } }) {
  const { t } = useTranslation();
  const update = useAction(useUpdateSearch(id));
  const remove = useAction(useDeleteSearch(id), {
    confirmDialog: {
      title: t('finding:saved.deleteQuestion'),
      message: t('finding:saved.deleteMessage', { name }),
      confirmLabel: t('common:delete'),
      destructive: true,
    },
  });
  return (
    <Card
      href={`/saved-searches/${id}`}
      corner={
        <IconButton
          icon="trash-outline"
          tone="soft"
          label={t('common:delete')}
          onPress={remove.run}
        />
      }
      footer={
        <Column fill>
          <SwitchRow
            title={t('finding:save.dailyEmail')}
            value={dailyEmail}
            onChange={(isSelected) => update.run({ dailyEmail: isSelected })}
          />
        </Column>
      }
    >
      <Row>
        <Column fill>
          <Text variant="strong">{name}</Text>
          <Hint>
            {joinDetails(
              t(list === 'people' ? 'common:nav.people' : 'common:nav.openings'),
              useSearchLabel(list, search),
            )}
          </Hint>
        </Column>
        <CornerGap />
      </Row>
      {newCount > 0 && <Status tone="brand" label={t('finding:saved.new', { count: newCount })} />}
    </Card>
  );
}
