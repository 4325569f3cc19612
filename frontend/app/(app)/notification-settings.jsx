import { NOTIFICATION_TOPICS } from '@levelpitch/domain/notificationSettings.js';
import { useTranslation } from 'react-i18next';
import { Body, QueryBody, Screen } from '../../components/layout';
import { TopicSetting } from '../../components/notifications/TopicSetting';
import { FormSkeleton, Notice, RowGroup } from '../../components/ui';
import { useNotificationSettings } from '../../hooks/notifications';

export default function NotificationSettings() {
  const { t } = useTranslation();
  return (
    <Screen title={t('notifications:settings')}>
      <QueryBody query={useNotificationSettings()} skeleton={<FormSkeleton />}>
        {(settings) => (
          <Body>
            <RowGroup>
              {NOTIFICATION_TOPICS.map((topic) => (
                <TopicSetting key={topic} topic={topic} mode={settings[topic]} />
              ))}
            </RowGroup>
            <Notice message={t('notifications:always')} />
          </Body>
        )}
      </QueryBody>
    </Screen>
  );
}
