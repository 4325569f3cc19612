import { useTranslation } from 'react-i18next';
import { InfoRow, RowGroup, Section } from '../ui';
import { YouthBanner } from './YouthBanner';

const SECTIONS = {
  visible: { icon: 'checkmark-circle', tone: 'good', items: ['code', 'football', 'metrics'] },
  hidden: { icon: 'lock-closed', tone: 'youth', items: ['identity', 'you', 'messages'] },
};

/** Tells a representative what pages can and cannot see. */
export function VisibilityGuide() {
  const { t } = useTranslation();
  return (
    <>
      <YouthBanner title={t('youth:guide.title')} message={t('youth:guide.lead')} />
      {Object.entries(SECTIONS).map(([section, { icon, tone, items }]) => (
        <Section key={section} title={t(`youth:guide.${section}.title`)}>
          <RowGroup>
            {items.map((item) => (
              <InfoRow
                key={item}
                icon={icon}
                iconTone={tone}
                title={t(`youth:guide.${section}.${item}`)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
