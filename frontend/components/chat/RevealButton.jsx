import { useTranslation } from 'react-i18next';
import { revealIdentity } from '../../hooks/chat';
import { useProfile } from '../../hooks/profiles';
import { useAction } from '../../hooks/useAction';
import { confirmAndNavigate } from '../../services/navigation';
import { Icon, Row, Text, TextButton } from '../ui';

/** Reveals the name and photo of the account's own `profile` in `conversation`, after asking. */
export function RevealButton({ conversation, profile }) {
  const { t } = useTranslation();
  const { name } = conversation.party;
  const { data: ownProfile } = useProfile(profile.id);
  const hasNothingToReveal = ownProfile && !ownProfile.realName && !ownProfile.photoUrl;
  const reveal = useAction(() => revealIdentity(conversation), {
    confirmDialog: {
      title: t('chat:reveal.question', { name }),
      message: t('chat:reveal.message'),
      confirmLabel: t('chat:reveal.action'),
    },
  });

  if (conversation.identityRevealed[profile.id]) {
    return (
      <Row gap="xs">
        <Icon name="eye-outline" size="sm" tone="good" />
        <Text variant="caption" tone="good">
          {t('chat:reveal.done')}
        </Text>
      </Row>
    );
  }

  function offerProfileEdit() {
    const dialog = {
      title: t('chat:reveal.action'),
      message: t('chat:reveal.nothingYet'),
      confirmLabel: t('common:edit'),
    };
    confirmAndNavigate(dialog, `/profiles/${profile.id}/edit`);
  }
  return (
    <TextButton
      icon="eye-outline"
      label={t('chat:reveal.action')}
      onPress={hasNothingToReveal ? offerProfileEdit : reveal.run}
      busy={reveal.isBusy}
    />
  );
}
