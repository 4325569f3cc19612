import { useEndOtherSessions, useEndSession, useSessions } from '../../hooks/settings';
import { useAction } from '../../hooks/useAction';
import { joinDetails, useI18n } from '../../hooks/useI18n';
import { Body, Footer } from '../layout';
import { Button, Hint, InfoRow, InlineList, RowGroup, Status, TextButton } from '../ui';

const MOBILE_SYSTEMS = ['iOS', 'Android'];

function useSignOutDevices(endSessions, title) {
  const { t } = useI18n();
  return useAction(endSessions, {
    confirmDialog: {
      title,
      message: t('settings:devices.effect'),
      confirmLabel: t('account:signOut.action'),
      destructive: true,
    },
  });
}

function DeviceRow({ session: { id, browser, operatingSystem, current, createdAt } }) {
  const { t, formatTimeAgo } = useI18n();
  const name = joinDetails(browser, operatingSystem) || t('settings:devices.unknown');
  const signOutAction = useSignOutDevices(useEndSession(id), name);
  return (
    <InfoRow
      icon={MOBILE_SYSTEMS.includes(operatingSystem) ? 'phone-portrait-outline' : 'laptop-outline'}
      title={name}
      hint={t('settings:devices.signedIn', { time: formatTimeAgo(createdAt) })}
    >
      {current ? (
        <Status tone="good" label={t('settings:devices.current')} />
      ) : (
        <TextButton
          tone="danger"
          label={t('account:signOut.action')}
          onPress={signOutAction.run}
          busy={signOutAction.isBusy}
        />
      )}
    </InfoRow>
  );
}

export function DeviceList() {
  const { t } = useI18n();
  const sessions = useSessions();
  const label = t('settings:devices.signOutOthers');
  const signOutAction = useSignOutDevices(useEndOtherSessions(), label);
  return (
    <>
      <Body>
        <Hint>{t('settings:devices.lead')}</Hint>
        <InlineList
          list={sessions}
          Container={RowGroup}
          renderItem={(session) => <DeviceRow session={session} />}
        />
      </Body>
      {sessions.data?.length > 1 && (
        <Footer>
          <Button
            outlined
            tone="danger"
            label={label}
            onPress={signOutAction.run}
            busy={signOutAction.isBusy}
          />
        </Footer>
      )}
    </>
  );
}
