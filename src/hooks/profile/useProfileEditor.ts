import { useState } from 'react';

import type { SaveState } from '@/components/profile/SaveActions';
import { useOfflineReason } from '@/hooks/device/useOfflineReason';
import { getErrorMessage } from '@/services/api/apiErrors';
import type { ProfileUpdateInput, User } from '@/services/api/generated/types.gen';

import { useUpdateProfile } from './useUpdateProfile';

interface ProfileEditor<Field> {
  /** The field whose sheet is open. */
  editedField: Field | null;
  editField: (field: Field) => void;
  sheetProps: SaveState & { onSave: (changes: ProfileUpdateInput) => void; onClose: () => void };
}

/** The state of a sheet that saves one profile field. The sheet stays open until the save succeeds. */
export function useProfileEditor<Field extends keyof ProfileUpdateInput>(
  onSaved?: (user: User) => void,
): ProfileEditor<Field> {
  const offlineReason = useOfflineReason();
  const update = useUpdateProfile();
  const [editedField, setEditedField] = useState<Field | null>(null);

  function editField(field: Field): void {
    update.reset();
    setEditedField(field);
  }

  function saveChanges(changes: ProfileUpdateInput): void {
    update.mutate(changes, {
      onSuccess: (user) => {
        setEditedField(null);
        onSaved?.(user);
      },
    });
  }

  return {
    editedField,
    editField,
    sheetProps: {
      busy: update.isPending,
      error: update.isError ? getErrorMessage(update.error) : undefined,
      disabledReason: offlineReason,
      onSave: saveChanges,
      onClose: () => {
        if (!update.isPending) setEditedField(null);
      },
    },
  };
}
