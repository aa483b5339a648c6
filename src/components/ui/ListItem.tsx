import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

interface ListItemProps {
  title: string;
  titleTone?: Tone;
  titleLines?: number;
  subtitle?: string;
  subtitleLines?: number;
  icon?: IconComponent;
  iconTone?: Tone;
  leading?: ReactNode;
  value?: string;
  valueTone?: Tone;
  trailing?: ReactNode;
  onPress?: () => void;
  showChevron?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

export function ListItem({
  title,
  titleTone = 'default',
  titleLines,
  subtitle,
  subtitleLines,
  icon,
  iconTone = 'muted',
  leading,
  value,
  valueTone = 'muted',
  trailing,
  onPress,
  showChevron = onPress !== undefined,
  disabled = false,
  'aria-label': ariaLabel,
}: ListItemProps): ReactElement {
  // A lone title labels its value, so the value wraps first and no word of the title breaks.
  const isLabel = value !== undefined && subtitle === undefined;
  const content = (
    <>
      {icon && <Icon icon={icon} size={22} tone={iconTone} />}
      {leading}
      <View style={isLabel ? styles.label : styles.titles}>
        <AppText variant="bodyStrong" tone={disabled ? 'muted' : titleTone} numberOfLines={titleLines}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" tone="muted" numberOfLines={subtitleLines}>
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText
          variant="note"
          tone={valueTone}
          numberOfLines={2}
          style={isLabel ? styles.labelledValue : styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing ? <View>{trailing}</View> : null}
      {showChevron && <Icon icon={ChevronRight} size={16} tone="muted" />}
    </>
  );

  if (!onPress) return <View style={styles.item}>{content}</View>;
  return (
    <AppPressable aria-label={ariaLabel} disabled={disabled} onPress={onPress} style={styles.item}>
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
  label: { maxWidth: '60%' },
  labelledValue: { flex: 1, textAlign: 'right' },
  value: { maxWidth: '45%', textAlign: 'right' },
});
