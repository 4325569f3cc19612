import { GUARDIAN_FIELDS } from '@levelpitch/domain/youth.js';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { WithheldFields } from '../privacy/WithheldFields';
import { Hint, PartyHeader } from '../ui';

/**
 * A guardian as a page sees them once they have accepted its request. The caption is the same for
 * a parent and an academy, because a page is never told the relation.
 */
export function RepresentativeSummary({ profile, menu, children }) {
  const { t, getLabel } = useI18n();
  // Only a verified profile can be unlocked.
  const lockedFields = profile.verified
    ? profile.lockedFields.filter((field) => GUARDIAN_FIELDS.includes(field))
    : [];
  return (
    <>
      <PartyHeader party={profile} menu={menu}>
        <Hint>{joinDetails(t('youth:representative'), getLabel('country', profile.country))}</Hint>
      </PartyHeader>
      {children}
      <WithheldFields profile={{ ...profile, lockedFields }} />
    </>
  );
}
