import Constants from 'expo-constants';
import Bell from 'lucide-react-native/icons/bell';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LogOut from 'lucide-react-native/icons/log-out';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttributeList } from '@/components/attributes/AttributeList';
import { AttributeSheet } from '@/components/attributes/AttributeSheet';
import type { AttributeName } from '@/components/attributes/profileAttributes';
import { AppearanceSheet } from '@/components/profile/AppearanceSheet';
import { IdentityRow } from '@/components/profile/IdentityRow';
import { NameSheet } from '@/components/profile/NameSheet';
import { SignOutSheet } from '@/components/profile/SignOutSheet';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScreenLayout } from '@/components/ui/ScreenLayout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TabHeader } from '@/components/ui/TabHeader';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useIsOnline } from '@/hooks/device/useIsOnline';
import { useActiveRole } from '@/hooks/navigation/useActiveRole';
import { useOpenDestination } from '@/hooks/navigation/useOpenDestination';
import { useProfileEditor } from '@/hooks/profile/useProfileEditor';
import { useCurrentUser } from '@/hooks/session/useCurrentUser';
import { zRole } from '@/services/api/generated/zod.gen';
import { hasUnsyncedAnswers } from '@/stores/answers/answerDrafts';
import { usePreferencesStore } from '@/stores/usePreferencesStore';

type OpenSheet = 'appearance' | 'signOut' | 'signOutWithUnsyncedAnswers';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common', 'help']);
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const activeRole = useActiveRole();
  const appearance = usePreferencesStore((state) => state.appearance);
  const openDestination = useOpenDestination();
  const nameEditor = useProfileEditor<'displayName'>();
  const attributeEditor = useProfileEditor<AttributeName>();
  const signOut = useSignOut();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);

  async function confirmSignOut(): Promise<void> {
    // Drafts that cannot be read may hold unsynced answers.
    const needsWarning = await hasUnsyncedAnswers(user.id).catch(() => true);
    setOpenSheet(needsWarning ? 'signOutWithUnsyncedAnswers' : 'signOut');
  }

  return (
    <ScreenLayout header={<TabHeader overline={t(`common:roles.${activeRole}`)} title={t('title')} />}>
      {!isOnline && <OfflineBanner message={t('offline')} />}
      <IdentityRow
        displayName={user.displayName}
        email={user.email}
        onEdit={() => nameEditor.editField('displayName')}
      />
      <SegmentedControl
        label={t('roleSwitch')}
        options={zRole.options.map((role) => ({ value: role, label: t(`common:roles.${role}`) }))}
        value={activeRole}
        onChange={(role) => openDestination({ screen: 'Profile' }, role)}
      />
      {activeRole === 'participant' && <AttributeList attributes={user} onEdit={attributeEditor.editField} />}
      <ListGroup>
        <ListItem
          icon={Bell}
          title={t('notifications')}
          onPress={() => openDestination({ screen: 'NotificationSettings' })}
        />
        <ListItem
          icon={SunMoon}
          title={t('appearance.title')}
          value={t(`appearance.options.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <ListItem
          icon={LifeBuoy}
          title={t('help:title')}
          onPress={() => openDestination({ screen: 'Help' })}
        />
        <ListItem
          icon={LockKeyhole}
          title={t('account.title')}
          onPress={() => openDestination({ screen: 'Account' })}
        />
        <ListItem icon={LogOut} title={t('signOut.action')} onPress={() => void confirmSignOut()} />
      </ListGroup>
      <AppText variant="mono" tone="muted" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </AppText>

      <NameSheet
        visible={nameEditor.editedField !== null}
        displayName={user.displayName}
        {...nameEditor.sheetProps}
      />
      <AttributeSheet name={attributeEditor.editedField} attributes={user} {...attributeEditor.sheetProps} />
      <AppearanceSheet
        visible={openSheet === 'appearance'}
        appearance={appearance}
        onChange={(nextAppearance) => usePreferencesStore.setState({ appearance: nextAppearance })}
        onClose={() => setOpenSheet(null)}
      />
      <SignOutSheet
        visible={openSheet === 'signOut' || openSheet === 'signOutWithUnsyncedAnswers'}
        hasUnsyncedAnswers={openSheet === 'signOutWithUnsyncedAnswers'}
        busy={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onClose={() => setOpenSheet(null)}
      />
    </ScreenLayout>
  );
}
