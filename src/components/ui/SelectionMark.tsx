import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Icon } from './Icon';

interface SelectionMarkProps {
  role: 'radio' | 'checkbox';
  selected: boolean;
}

/** The circle or box of a radio button or checkbox. Its parent is the control. */
export function SelectionMark({ role, selected }: SelectionMarkProps): ReactElement {
  const palette = usePalette();
  const borderColor = selected ? palette.accent : palette.inputBorder;
  const fill = { backgroundColor: palette.accent };

  if (role === 'radio') {
    return (
      <View style={[styles.mark, styles.circle, { borderColor }]}>
        {selected && <View style={[styles.dot, fill]} />}
      </View>
    );
  }
  return (
    <View style={[styles.mark, { borderColor }, selected && fill]}>
      {selected && <Icon icon={Check} size={16} tone="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.badge,
  },
  circle: { borderRadius: radii.pill },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});
