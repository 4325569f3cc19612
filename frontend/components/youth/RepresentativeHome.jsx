import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useToggle } from '../../hooks/useToggle';
import { useOwnYouth, useReceivedRequests } from '../../hooks/youth';
import { Body, QueryBody } from '../layout';
import {
  Button,
  CardsSkeleton,
  EmptyState,
  LinkRow,
  PagedList,
  RowGroup,
  SegmentedControl,
  Sheet,
} from '../ui';
import { NextStep } from './NextStep';
import { OwnYouthCard } from './OwnYouthCard';
import { ReceivedRequest } from './ReceivedRequest';
import { VisibilityGuide } from './VisibilityGuide';

function Introduction() {
  const { t } = useTranslation();
  return (
    <>
      <Body>
        <VisibilityGuide />
        <RowGroup>
          <LinkRow icon="help-buoy-outline" title={t('legal:safety.title')} href="/safety" />
        </RowGroup>
      </Body>
      <NextStep />
    </>
  );
}

function GuideRow() {
  const { t } = useTranslation();
  const sheet = useToggle();
  return (
    <>
      <RowGroup>
        <LinkRow
          icon="shield-half"
          iconTone="youth"
          title={t('youth:guide.link')}
          onPress={sheet.open}
        />
      </RowGroup>
      {sheet.isOpen && (
        <Sheet title={t('youth:space')} onClose={sheet.close}>
          <VisibilityGuide />
        </Sheet>
      )}
    </>
  );
}

function PlayersAndRequests({ players }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requests = useReceivedRequests();
  const tab = useLocalSearchParams().show === 'requests' ? 'requests' : 'players';
  const pendingCount = requests.meta?.pending;
  const tabs = (
    <SegmentedControl
      label={t('finding:kind.label')}
      options={[
        { value: 'players', label: t('youth:players', { count: players.meta.total }) },
        {
          value: 'requests',
          label: pendingCount
            ? t('youth:pendingRequests', { total: pendingCount })
            : t('youth:requests'),
        },
      ]}
      value={tab}
      onChange={(show) => navigation.setParams({ show })}
    />
  );

  if (tab === 'requests') {
    return (
      <PagedList
        key={tab}
        list={requests}
        header={tabs}
        renderItem={(request) => <ReceivedRequest request={request} />}
        empty={
          <EmptyState
            icon="mail-open-outline"
            title={t('youth:request.none')}
            message={t('youth:request.noneReceived')}
          >
            <Button outlined label={t('legal:safety.title')} href="/safety" />
          </EmptyState>
        }
      />
    );
  }
  return (
    <>
      <PagedList
        key={tab}
        list={players}
        header={
          <>
            {tabs}
            <GuideRow />
          </>
        }
        renderItem={(youth) => <OwnYouthCard youth={youth} />}
      />
      <NextStep />
    </>
  );
}

export function RepresentativeHome() {
  const players = useOwnYouth();
  return (
    <QueryBody query={players} skeleton={<CardsSkeleton />}>
      {(items) =>
        items.length === 0 ? <Introduction /> : <PlayersAndRequests players={players} />
      }
    </QueryBody>
  );
}
