import { useTranslation } from 'react-i18next';
import { useShortlistCards } from '../../hooks/shortlists';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { useToggle } from '../../hooks/useToggle';
import { Footer } from '../layout';
import { useOccupationLabel } from '../profile/PersonCard';
import {
  Avatar,
  Button,
  Card,
  Column,
  Divider,
  EmptyState,
  Hint,
  Icon,
  LevelMeter,
  Notice,
  PagedList,
  PartyName,
  Row,
  Text,
} from '../ui';
import { NewShortlistSheet } from './ShortlistNameSheet';

function EntryLine({ profile }) {
  const { getLabel } = useI18n();
  const caption = joinDetails(useOccupationLabel(profile), getLabel('level', profile.level));
  return (
    <Row gap="md">
      <Avatar party={profile} size="sm" />
      <Column fill>
        <PartyName party={profile} variant="action" numberOfLines={2} />
        <Hint>{caption}</Hint>
      </Column>
      {profile.level && <LevelMeter level={profile.level} />}
    </Row>
  );
}

function ShortlistCard({ shortlist }) {
  const { t } = useTranslation();
  const entryCount = shortlist.profileIds.length;
  return (
    <Card href={`/shortlists/${shortlist.id}`}>
      <Row>
        <Icon name="bookmark" tone="brand" />
        <Row fill spread wrap gap={null}>
          <Text variant="heading">{shortlist.name}</Text>
          <Hint>{t('finding:people', { count: entryCount })}</Hint>
        </Row>
        <Icon name="chevron-forward" size="sm" tone="soft" />
      </Row>
      {entryCount > 0 ? <Divider /> : <Hint>{t('shortlists:hint')}</Hint>}
      {shortlist.newestProfiles.map((profile) => (
        <EntryLine key={profile.id} profile={profile} />
      ))}
    </Card>
  );
}

export function ShortlistIndex({ pageId }) {
  const { t } = useTranslation();
  const newSheet = useToggle();
  return (
    <>
      <PagedList
        list={useShortlistCards(pageId)}
        header={<Notice icon="eye-off-outline" message={t('shortlists:notTold')} />}
        renderItem={(shortlist) => <ShortlistCard shortlist={shortlist} />}
        empty={
          <EmptyState
            icon="bookmark-outline"
            title={t('shortlists:none')}
            message={t('shortlists:hint')}
          />
        }
      />
      <Footer>
        <Button icon="add" label={t('shortlists:new')} onPress={newSheet.open} />
      </Footer>
      {newSheet.isOpen && <NewShortlistSheet pageId={pageId} onClose={newSheet.close} />}
    </>
  );
}
