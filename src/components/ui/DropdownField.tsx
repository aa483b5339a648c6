import Check from 'lucide-react-native/icons/check';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheetIOS, Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { useIsVoiceOverEnabled } from '@/hooks/device/useIsVoiceOverEnabled';
import { radii, sizes, spacing } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { FieldLayout, type FieldProps } from './FieldLayout';
import { Icon } from './Icon';
import { PickerField } from './PickerField';

interface DropdownFieldProps<Value extends string> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  disabled?: boolean;
}

/** The library positions the list. Its trigger and rows have no roles, so both are replaced. */
export function DropdownField<Value extends string>({
  options,
  value,
  onChange,
  placeholder,
  disabled = false,
  ...fieldProps
}: DropdownFieldProps<Value>): ReactElement {
  const { t } = useTranslation('ui');
  const palette = usePalette();
  const isVoiceOverEnabled = useIsVoiceOverEnabled();
  const dropdownRef = useRef<IDropdownRef>(null);
  // The library writes an `_index` field into each option.
  const optionCopies = useMemo(() => options.map((option) => ({ ...option })), [options]);

  function selectOption(option: { value: Value }): void {
    dropdownRef.current?.close();
    if (option.value !== value) onChange(option.value);
  }

  function openActionSheet(): void {
    const labels = [...options.map((option) => option.label), t('actions.cancel')];
    ActionSheetIOS.showActionSheetWithOptions(
      { title: fieldProps.label, options: labels, cancelButtonIndex: options.length },
      (index) => {
        const option = options[index];
        if (option) selectOption(option);
      },
    );
  }

  function openOptions(): void {
    // The keyboard would cover a list that opens below the field.
    Keyboard.dismiss();
    // The library wraps its list in one accessible view, inside which VoiceOver cannot reach a row.
    if (isVoiceOverEnabled) openActionSheet();
    else dropdownRef.current?.open();
  }

  return (
    <FieldLayout {...fieldProps}>
      <Dropdown
        ref={dropdownRef}
        data={optionCopies}
        labelField="label"
        valueField="value"
        onChange={selectOption}
        disable={disabled}
        autoScroll={false}
        inverted={false}
        placeholder=""
        placeholderStyle={styles.hidden}
        selectedTextStyle={styles.hidden}
        containerStyle={[styles.list, { backgroundColor: palette.surface, borderColor: palette.inputBorder }]}
        flatListProps={{ role: 'radiogroup', accessibilityLabel: fieldProps.label }}
        renderRightIcon={() => (
          <PickerField
            hideLabel
            label={fieldProps.label}
            value={options.find((option) => option.value === value)?.label}
            invalid={fieldProps.error !== undefined}
            placeholder={placeholder}
            disabled={disabled}
            onPress={openOptions}
            style={styles.fill}
          />
        )}
        renderItem={(option: { value: Value; label: string }) => (
          <AppPressable
            role="radio"
            aria-checked={option.value === value}
            onPress={() => selectOption(option)}
            style={styles.option}
          >
            <View style={styles.fill}>
              <AppText variant="bodyLarge">{option.label}</AppText>
            </View>
            {option.value === value && <Icon icon={Check} size={18} tone="accent" />}
          </AppPressable>
        )}
      />
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  list: {
    // The library adds Android's status bar height, which an edge-to-edge measurement already includes.
    top: -(StatusBar.currentHeight ?? 0),
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.control,
  },
  option: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
});
