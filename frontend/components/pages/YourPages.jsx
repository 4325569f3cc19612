import { useTranslation } from 'react-i18next';
import { ActorContext, useAccount } from '../../store/session';
import { ActorLine } from '../account/Switcher';
import { useUndecidedPreview } from '../applicants/NeedsAnswer';
import { CountBadge, Icon, RowBody, RowGroup, Section, Touchable } from '../ui';

function PageRow({ page }) {
  const { totalCount } = useUndecidedPreview();
  return (
    <Touchable href={`/pages/${page.id}/manage`}>
      <RowBody>
        <ActorLine actor={page}>
          <CountBadge count={totalCount} />
          <Icon name="chevron-forward" size="sm" tone="soft" />
        </ActorLine>
      </RowBody>
    </Touchable>
  );
}

/** Links to the account's pages, which open without switching the active profile. */
export function YourPages() {
  const { t } = useTranslation();
  const pages = useAccount().actors.filter(({ kind }) => kind === 'page');
  if (pages.length === 0) return null;
  return (
    <Section title={t('members:yourPages')}>
      <RowGroup>
        {pages.map((page) => (
          <ActorContext key={page.id} value={page.id}>
            <PageRow page={page} />
          </ActorContext>
        ))}
      </RowGroup>
    </Section>
  );
}
