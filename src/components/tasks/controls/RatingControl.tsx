import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { radii, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';
import { RATINGS } from '@/utils/answers/answerLimits';
import { formatAnswer } from '@/utils/answers/formatAnswer';
import { playSelectionHaptic } from '@/utils/haptics';

import type { TaskControlProps } from './TaskControlProps';

export function RatingControl({ task, input, error, onChange }: TaskControlProps): ReactElement {
  const palette = usePalette();
  const selectedStyle = [
    styles.selected,
    { backgroundColor: palette.accentTint, borderColor: palette.accent },
  ];
  const unselectedStyle = { backgroundColor: palette.surface, borderColor: palette.border };

  return (
    <>
      <View role="radiogroup" aria-label={task.prompt} style={styles.ratings}>
        {RATINGS.map((rating) => {
          const isFilled = typeof input === 'number' && rating <= input;
          return (
            <AppPressable
              key={rating}
              role="radio"
              aria-label={formatAnswer(task, rating)}
              aria-checked={rating === input}
              onPress={() => {
                playSelectionHaptic();
                onChange(rating);
              }}
              style={[styles.rating, rating === input ? selectedStyle : unselectedStyle]}
            >
              <Icon icon={Star} size={28} tone={isFilled ? 'accent' : 'muted'} filled={isFilled} />
              <AppText variant="itemTitle">{rating}</AppText>
            </AppPressable>
          );
        })}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </>
  );
}

const styles = StyleSheet.create({
  ratings: { flexDirection: 'row', gap: spacing.sm },
  // Border and padding add up to the same in both states, so selection moves nothing.
  rating: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: 1,
    paddingVertical: 14,
    borderWidth: 1,
    borderRadius: radii.panel,
  },
  selected: { padding: 0, paddingVertical: 13, borderWidth: 2 },
});
