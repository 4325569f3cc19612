import { MEMBER_ROLES } from '@levelpitch/domain/hiring.js';
import { memberInvitationInput } from '@levelpitch/domain/inputs/hiring.js';
import { useTranslation } from 'react-i18next';
import { useInviteMember } from '../../hooks/members';
import { useForm } from '../../hooks/useForm';
import { ControlField, FormSheet, TextField } from '../form';
import { Hint, OptionRow, RowGroup, Text } from '../ui';

export function RoleChoice({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {MEMBER_ROLES.map((role) => (
        <OptionRow key={role} selected={role === value} onPress={() => onChange(role)}>
          <Text>{t(`members:role.${role}.title`)}</Text>
          <Hint>{t(`members:role.${role}.hint`)}</Hint>
        </OptionRow>
      ))}
    </RowGroup>
  );
}

export function InviteMemberSheet({ pageId, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: memberInvitationInput,
    values: { email: '', role: 'member' },
    onSubmit: useInviteMember(pageId),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('members:invite')}
      submitLabel={t('shortlists:invite.short')}
      onClose={onClose}
    >
      <TextField name="email" kind="email" autoComplete="off" label={t('auth:email')} />
      <ControlField Control={RoleChoice} name="role" />
    </FormSheet>
  );
}
