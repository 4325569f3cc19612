import { LEVELS } from '@levelpitch/domain/vocabulary/levels.js';
import { CATEGORIES } from '@levelpitch/domain/vocabulary/roles.js';
import { useState } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { useToggle } from '../../hooks/useToggle';
import { useI18n } from '../../hooks/useI18n';
import {
  ChipGroup,
  Hint,
  IconButton,
  LevelMeter,
  Row,
  RowBody,
  RowGroup,
  Sheet,
  Text,
  TextButton,
} from '../ui';

function GuideSheet({ subject = CATEGORIES[0], onClose }) {
  const { t, getLabel, getOptions } = useI18n();
  const [selectedSubject, setSelectedSubject] = useState(subject);
  const { isWide } = useLayout();
  // `subject` comes first, so that it is in view where the chips scroll.
  const subjects = [
    ...getOptions('category', CATEGORIES),
    { value: 'club', label: t('finding:kind.club') },
  ].sort((a, b) => Number(b.value === subject) - Number(a.value === subject));
  return (
    <Sheet tall title={t('finding:levelGuide')} onClose={onClose}>
      <ChipGroup
        scrollable={!isWide}
        label={t('finding:filter.category')}
        options={subjects}
        value={selectedSubject}
        onChange={setSelectedSubject}
      />
      <RowGroup>
        {LEVELS.map((level) => (
          <RowBody key={level} gap="xs">
            <Row>
              <LevelMeter level={level} />
              <Text variant="strong">{getLabel('level', level)}</Text>
            </Row>
            <Hint>{t(`levelGuide:${selectedSubject}.${level}`)}</Hint>
          </RowBody>
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** Opens the level guide for `subject`: a category, or `club`. */
export function LevelGuideButton({ subject, asIcon }) {
  const { t } = useI18n();
  const guide = useToggle();
  const buttonProps = { tone: 'soft', label: t('finding:levelGuide'), onPress: guide.open };
  return (
    <>
      {asIcon ? (
        <IconButton icon="help-circle-outline" {...buttonProps} />
      ) : (
        <TextButton {...buttonProps} />
      )}
      {guide.isOpen && <GuideSheet subject={subject ?? undefined} onClose={guide.close} />}
    </>
  );
}
