import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useDeleteYouth, useUpdateYouth } from '../../hooks/youth';
import { Card, Hint, Icon, IconButton, Row, RowBody, Status, TextButton, Touchable } from '../ui';
import { YouthLine, YouthSummary } from './YouthSummary';

const STATE_TONES = { listed: 'good', paused: 'warning', unrepresented: 'warning' };

function ListingStatus({ state }) {
  const { t } = useTranslation();
  return <Status tone={STATE_TONES[state]} label={t(`youth:own.state.${state}`)} />;
}

/** A row that opens the list where `youth` is managed. */
export const OwnYouthLink = ({ youth }) => (
  <Touchable href="/my-youth">
    <Row>
      <RowBody fill>
        <YouthLine youth={youth}>
          <ListingStatus state={youth.state} />
        </YouthLine>
      </RowBody>
      <Icon name="chevron-forward" size="sm" tone="soft" />
    </Row>
  </Touchable>
);

function PauseButton({ youth: { id, paused } }) {
  const { t } = useTranslation();
  const updateAction = useAction(useUpdateYouth(id));
  return (
    <TextButton
      tone="ink"
      icon={paused ? 'play-outline' : 'pause-outline'}
      label={t(paused ? 'youth:own.resume' : 'youth:own.pause')}
      onPress={() => updateAction.run({ paused: !paused })}
      busy={updateAction.isBusy}
    />
  );
}

function DeleteButton({ youth: { id, alias } }) {
  const { t } = useTranslation();
  const deleteAction = useAction(useDeleteYouth(id), {
    confirmDialog: {
      title: t('youth:own.deleteQuestion', { alias }),
      message: t('youth:own.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    },
  });
  return (
    <IconButton
      icon="trash-outline"
      tone="soft"
      label={t('common:delete')}
      onPress={deleteAction.run}
    />
  );
}

export function OwnYouthCard({ youth }) {
  const { t } = useTranslation();
  const { id, state } = youth;
  const href = `/my-youth/${id}`;
  const footer = (
    <>
      <ListingStatus state={state} />
      {state !== 'aged_out' && (
        <Row gap="lg">
          <PauseButton youth={youth} />
          <TextButton label={t('common:edit')} href={href} />
        </Row>
      )}
    </>
  );
  return (
    <Card href={href} corner={<DeleteButton youth={youth} />} footer={footer}>
      <YouthSummary youth={youth} hasCorner />
      {state === 'unrepresented' && <Hint>{t('errors:academy_unverified')}</Hint>}
    </Card>
  );
}
