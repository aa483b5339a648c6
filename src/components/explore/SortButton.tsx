import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import type { ProjectSortInput } from '@/services/api/generated/types.gen';
import { zProjectSortInput } from '@/services/api/generated/zod.gen';
import { sizes, spacing } from '@/theme/tokens';

interface SortButtonProps {
  sort: ProjectSortInput;
  onChange: (sort: ProjectSortInput) => void;
}

export function SortButton({ sort, onChange }: SortButtonProps): ReactElement {
  const { t } = useTranslation('explore');
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`sort.${sort}`);

  return (
    <>
      <AppPressable
        aria-label={t('sort.buttonLabel', { sort: label })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="secondaryStrong">{label}</AppText>
        <Icon icon={ChevronDown} size={14} />
      </AppPressable>
      <Sheet visible={isOpen} onClose={() => setIsOpen(false)} title={t('sort.title')}>
        <View role="radiogroup" aria-label={t('sort.title')} style={styles.options}>
          {zProjectSortInput.options.map((option) => (
            <OptionRow
              key={option}
              role="radio"
              label={t(`sort.${option}`)}
              selected={option === sort}
              onPress={() => {
                setIsOpen(false);
                onChange(option);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.minimumTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  options: { gap: spacing.sm },
});
