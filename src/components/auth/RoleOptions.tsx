import HandCoins from 'lucide-react-native/icons/hand-coins';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/FieldError';
import { IconTile } from '@/components/ui/IconTile';
import { OptionRow } from '@/components/ui/OptionRow';
import type { Role } from '@/services/api/generated/types.gen';
import { zRole } from '@/services/api/generated/zod.gen';
import { toggleItem } from '@/utils/toggleItem';

interface RoleOptionsProps {
  roles: Role[];
  hasError: boolean;
  onChange: (roles: Role[]) => void;
}

const ROLE_TILES = {
  participant: { icon: HandCoins, tone: 'success' },
  provider: { icon: Megaphone, tone: 'info' },
} as const;

export function RoleOptions({ roles, hasError, onChange }: RoleOptionsProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);

  return (
    <>
      {zRole.options.map((role) => (
        <OptionRow
          key={role}
          role="checkbox"
          label={t(`common:roles.${role}`)}
          description={t(`roleSetup.roleDescriptions.${role}`)}
          leading={<IconTile {...ROLE_TILES[role]} />}
          selected={roles.includes(role)}
          onPress={() => onChange(toggleItem(roles, role))}
        />
      ))}
      {hasError && <FieldError message={t('roleSetup.roleRequired')} />}
    </>
  );
}
