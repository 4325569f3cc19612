import { getNextStatuses } from '@levelpitch/domain/statuses.js';
import { useSetApplicationStatus } from '../../hooks/applications';
import { useAction } from '../../hooks/useAction';
import { useI18n } from '../../hooks/useI18n';
import { Body, Footer } from '../layout';
import { OpeningCard } from '../openings/OpeningCard';
import { PersonCard } from '../profile/PersonCard';
import { Button, Hint, Panel, FormattedText, Row, Section } from '../ui';
import { ApplicationStatus } from './ApplicationCard';

const DESTRUCTIVE_STATUSES = ['rejected', 'withdrawn'];

function StatusButton({ id, status, isMain }) {
  const { t } = useI18n();
  const label = t(`applications:move.${status}.action`);
  const destructive = DESTRUCTIVE_STATUSES.includes(status);
  const statusAction = useAction(useSetApplicationStatus(id), {
    confirmDialog: {
      title: t(`applications:move.${status}.question`),
      message: t(`applications:move.${status}.message`),
      confirmLabel: label,
      destructive,
    },
  });
  return (
    <Button
      grow
      outlined={destructive || !isMain}
      label={label}
      onPress={() => statusAction.run(status)}
      busy={statusAction.isBusy}
    />
  );
}

export function ApplicationDetail({ application }) {
  const { t, formatDay } = useI18n();
  const { id, status, side, note, opening, profile, createdAt } = application;
  const nextStatuses = getNextStatuses(status, side);
  const mayApplyAgain = side === 'candidate' && status === 'withdrawn' && opening.status === 'open';
  return (
    <>
      <Body>
        <Panel>
          <Row spread wrap>
            <ApplicationStatus application={application} />
            <Hint>{t('applications:sentOn', { day: formatDay(createdAt) })}</Hint>
          </Row>
        </Panel>
        <Section
          title={t(side === 'page' ? 'applications:applicant' : 'applications:apply.profile')}
        >
          <PersonCard person={profile} />
        </Section>
        {note && (
          <Section title={t('applications:note')}>
            <FormattedText text={note} />
          </Section>
        )}
        <Section title={t('openings:opening')}>
          <OpeningCard opening={opening} />
        </Section>
      </Body>
      {nextStatuses.length > 0 && (
        <Footer>
          <Row wrap>
            {nextStatuses.map((nextStatus, index) => (
              <StatusButton key={nextStatus} id={id} status={nextStatus} isMain={index === 0} />
            ))}
          </Row>
        </Footer>
      )}
      {mayApplyAgain && (
        <Footer>
          <Button label={t('applications:apply.again')} href={`/openings/${opening.id}`} />
        </Footer>
      )}
    </>
  );
}
