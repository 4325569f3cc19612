import { getDeliveryModes } from '@levelpitch/domain/notificationSettings.js';
import { useTranslation } from 'react-i18next';
import { useUpdateNotificationSettings } from '../../hooks/notifications';
import { useAction } from '../../hooks/useAction';
import { Section, SegmentedControl } from '../ui';

export function TopicSetting({ topic, mode }) {
  const { t } = useTranslation();
  const save = useAction(useUpdateNotificationSettings());
  const title = t(`notifications:topic.${topic}`);
  const options = getDeliveryModes(topic).map((value) => ({
    value,
    label: t(`notifications:mode.${value}`),
  }));
  return (
    <Section title={title}>
      <SegmentedControl
        label={title}
        options={options}
        value={mode}
        onChange={(value) => save.run({ [topic]: value })}
      />
    </Section>
  );
}
