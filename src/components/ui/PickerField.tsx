import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { FieldLayout, getFieldBoxStyle, type FieldProps } from './FieldLayout';
import { Icon, type IconComponent } from './Icon';

interface PickerFieldProps extends FieldProps {
  value: string | undefined;
  placeholder?: string;
  icon?: IconComponent;
  onPress: () => void;
  disabled?: boolean;
  /** Colours the border when the message is shown elsewhere. */
  invalid?: boolean;
}

/** A field whose value is chosen elsewhere, such as in a sheet or the system's date picker. */
export function PickerField({
  value,
  placeholder,
  icon = ChevronDown,
  onPress,
  disabled = false,
  invalid = false,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const palette = usePalette();
  const text = value ?? placeholder ?? t('selectPlaceholder');
  const hasError = invalid || fieldProps.error !== undefined;

  return (
    <FieldLayout {...fieldProps}>
      <AppPressable
        aria-label={`${fieldProps.label}, ${text}`}
        disabled={disabled}
        onPress={onPress}
        style={[styles.box, getFieldBoxStyle(palette, { hasError, isDisabled: disabled })]}
      >
        <AppText
          variant="bodyLarge"
          tone={value === undefined ? 'muted' : 'default'}
          numberOfLines={1}
          style={styles.value}
        >
          {text}
        </AppText>
        <Icon icon={icon} size={18} tone="muted" />
      </AppPressable>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flex: 1 },
});
