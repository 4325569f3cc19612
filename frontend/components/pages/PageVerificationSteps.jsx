import { STATUS_TONES } from '../../constants/tones';
import { useI18n } from '../../hooks/useI18n';
import { Hint, LevelTag, Notice, Status, Steps, TaskStep } from '../ui';

/**
 * The progress of a verification `request`. `currentStep` is `identity`, `level`, `request` or
 * `decision`. `children` is the evidence field.
 */
export function PageVerificationSteps({ page, request: { status, note }, currentStep, children }) {
  const { t } = useI18n();
  return (
    <Steps>
      <TaskStep
        icon="finger-print"
        title={t('account:identity.title')}
        isDone={currentStep !== 'identity'}
        isCurrent={currentStep === 'identity'}
      >
        {currentStep === 'identity' && <Hint>{t('pages:verification.needsCheckedAdmin')}</Hint>}
      </TaskStep>
      {page.type === 'club' && (
        <TaskStep
          icon="cellular-outline"
          title={t('pages:clubLevel')}
          aside={<LevelTag level={page.level} />}
          isDone={Boolean(page.level)}
          isCurrent={currentStep === 'level'}
        >
          {!page.level && <Hint>{t('errors:level_needed')}</Hint>}
        </TaskStep>
      )}
      <TaskStep
        icon="document-text-outline"
        title={t('pages:verification.steps.request')}
        isDone={currentStep === 'decision'}
        isCurrent={currentStep === 'request'}
      >
        {currentStep !== 'decision' &&
          (children ?? <Hint>{t(`pages:verification.hint.${page.type}`)}</Hint>)}
      </TaskStep>
      <TaskStep
        isLast
        icon="shield-checkmark-outline"
        title={t('pages:verification.steps.decision')}
        aside={
          status !== 'none' && (
            <Status tone={STATUS_TONES[status]} label={t(`pages:verification.status.${status}`)} />
          )
        }
        isDone={status === 'verified'}
        isCurrent={currentStep === 'decision'}
      >
        {status !== 'none' && <Hint>{t(`pages:verification.about.${status}`)}</Hint>}
        {note && <Notice icon="chatbox-outline" tone="warning" message={note} />}
      </TaskStep>
    </Steps>
  );
}
