import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { BareTextInput, type BareTextInputProps } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<BareTextInputProps, 'style'> {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const palette = usePalette();
  return (
    <View style={[styles.field, { backgroundColor: palette.surfaceMuted }]}>
      <Icon icon={Search} tone="muted" />
      <BareTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon={CircleX}
          label={t('actions.clearSearch')}
          onPress={() => {
            inputProps.onChangeText('');
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: 2,
    borderRadius: radii.control,
  },
});
