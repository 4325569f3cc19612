import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useIsEditable } from '../../hooks/useIsEditable';
import { Row, TextButton } from '../ui';

/** Edit, while the edit window of the post or comment `item` is open, and Delete. */
export function OwnerActions({ item, deleteQuestion, onEdit, onDelete, style }) {
  const { t } = useTranslation();
  const isEditable = useIsEditable(item);
  const deleteAction = useAction(onDelete, {
    confirmDialog: {
      title: deleteQuestion,
      message: t('feed:deleteWarning'),
      confirmLabel: t('common:delete'),
      destructive: true,
    },
  });
  return (
    <Row gap="md" style={style}>
      {isEditable && <TextButton label={t('common:edit')} onPress={onEdit} />}
      <TextButton
        tone="soft"
        label={t('common:delete')}
        onPress={deleteAction.run}
        busy={deleteAction.isBusy}
      />
    </Row>
  );
}
