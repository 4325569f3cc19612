import { memberRoleInput } from '@levelpitch/domain/inputs/hiring.js';
import { useTranslation } from 'react-i18next';
import { useRemoveMember, useSetMemberRole } from '../../hooks/members';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { ControlField, FormSheet } from '../form';
import { Notice, Text, TextButton } from '../ui';
import { RoleChoice } from './InviteMemberSheet';

/** An admin's controls for one member. */
export function MemberSheet({ page, member: { id, email, role, isSelf }, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: memberRoleInput,
    values: { role },
    onSubmit: useSetMemberRole(page.id, id),
    onSuccess: onClose,
  });
  const removeAction = useAction(useRemoveMember(page.id, id), {
    confirmDialog: {
      title: t('shortlists:remove.question', { name: email }),
      message: t('members:removeMessage'),
      confirmLabel: t('common:remove'),
      destructive: true,
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('members:role.member.title')}
      submitLabel={t('common:save')}
      onClose={onClose}
    >
      <Text variant="strong">{email}</Text>
      <ControlField Control={RoleChoice} name="role" />
      {page.verified && role === 'admin' && <Notice message={t('members:badgeWarning')} />}
      {!isSelf && (
        <TextButton
          tone="danger"
          icon="person-remove-outline"
          label={t('common:remove')}
          onPress={removeAction.run}
          busy={removeAction.isBusy}
        />
      )}
    </FormSheet>
  );
}
