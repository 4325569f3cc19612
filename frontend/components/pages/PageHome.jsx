import { isVerifiedClub } from '@levelpitch/domain/pages.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSwitchActor } from '../../hooks/account';
import { usePageOpenings } from '../../hooks/openings';
import { useConfirmations, usePage } from '../../hooks/pages';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../store/session';
import { ConfirmEmailNotice } from '../account/ConfirmEmail';
import { AnalyticsLinkRow, AnonymousBrowsingRow } from '../analytics/AnalyticsRows';
import { NeedsAnswer } from '../applicants/NeedsAnswer';
import { FollowBar } from '../feed/FollowBar';
import { RecentPosts } from '../feed/RecentPosts';
import { Body, QueryBody } from '../layout';
import { OwnOpeningCard } from '../openings/OpeningCard';
import { ShareButton } from '../sharing/ShareButton';
import {
  Button,
  Hint,
  InlineList,
  LinkRow,
  Notice,
  Row,
  RowGroup,
  Section,
  SegmentedControl,
  TextButton,
} from '../ui';
import { OwnYouthRow } from '../youth/OwnYouthRow';
import { PageHeader } from './PageHeader';

const STATUSES = ['open', 'draft', 'closed'];

function OwnOpenings({ pageId }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState(STATUSES[0]);
  const title = t('common:nav.openings');
  return (
    <Section title={title}>
      <SegmentedControl
        label={title}
        options={STATUSES.map((value) => ({ value, label: t(`pages:openings.${value}.title`) }))}
        value={status}
        onChange={setStatus}
      />
      <InlineList
        list={usePageOpenings(pageId, { status })}
        renderItem={(opening) => <OwnOpeningCard opening={opening} />}
        empty={<Hint>{t(`pages:openings.${status}.none`)}</Hint>}
      />
    </Section>
  );
}

function ConfirmationsRow({ pageId }) {
  const { t } = useTranslation();
  return (
    <LinkRow
      icon="ribbon-outline"
      title={t('pages:confirmations.title')}
      count={useConfirmations(pageId).meta?.pending}
      href={`/pages/${pageId}/confirmations`}
    />
  );
}

function VerificationNotice({ page: { id, verified, verificationStatus } }) {
  const { t } = useTranslation();
  if (verified) return null;
  return (
    <Notice
      icon="shield-outline"
      tone="warning"
      message={t(`pages:verification.about.${verificationStatus}`)}
    >
      {verificationStatus !== 'pending' && (
        <TextButton label={t('pages:verification.get')} href={`/pages/${id}/verification`} />
      )}
    </Notice>
  );
}

/** Searching acts as the active actor, so a member is asked to switch to the page first. */
function ActivePageLinks({ page }) {
  const { t } = useTranslation();
  const isActive = useSession(({ actorId }) => actorId === page.id);
  const switchAction = useAction(useSwitchActor());
  if (!isActive) {
    return (
      <RowGroup>
        <LinkRow
          icon="swap-horizontal"
          endIcon={null}
          title={t('members:switch.action')}
          hint={t('members:switch.hint')}
          onPress={() => switchAction.run(page.id)}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      <LinkRow icon="shield-half" title={t('youth:space')} href="/youth" />
      {isVerifiedClub(page) && <OwnYouthRow />}
      <LinkRow
        icon="bookmark-outline"
        title={t('finding:saved.searches.title')}
        href="/saved?show=searches"
      />
    </RowGroup>
  );
}

/** The management view of the page `id`, which must be the acting actor. */
export function PageHome({ id }) {
  const { t } = useTranslation();
  return (
    <QueryBody query={usePage(id)}>
      {(page) => (
        <Body>
          <PageHeader page={page} />
          <FollowBar party={page}>
            <ShareButton url={page.shareUrl} />
          </FollowBar>
          <ConfirmEmailNotice />
          <VerificationNotice page={page} />
          <Row wrap>
            <Button grow icon="add" label={t('openings:new')} href={`/pages/${id}/new-opening`} />
            <Button
              grow
              outlined
              icon="bookmark-outline"
              label={t('shortlists:title')}
              href={`/pages/${id}/shortlists`}
            />
          </Row>
          <NeedsAnswer pageId={id} />
          <OwnOpenings pageId={id} />
          <Section title={t('common:nav.page')}>
            <RowGroup>
              <AnalyticsLinkRow actorId={id} />
              {page.memberRole === 'admin' && (
                <LinkRow icon="create-outline" title={t('pages:edit')} href={`/pages/${id}/edit`} />
              )}
              <LinkRow
                icon="people-outline"
                title={t('members:title')}
                href={`/pages/${id}/members`}
              />
              <LinkRow icon="eye-outline" title={t('pages:viewPublic')} href={`/pages/${id}`} />
              <LinkRow
                icon="shield-checkmark-outline"
                title={t('account:verification.title')}
                value={t(`pages:verification.status.${page.verificationStatus}`)}
                href={`/pages/${id}/verification`}
              />
              {isVerifiedClub(page) && <ConfirmationsRow pageId={id} />}
              {page.memberRole === 'admin' && <AnonymousBrowsingRow page={page} />}
            </RowGroup>
            <ActivePageLinks page={page} />
          </Section>
          <RecentPosts actorId={page.id} />
        </Body>
      )}
    </QueryBody>
  );
}
