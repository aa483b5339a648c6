import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { Fragment, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { OptionRow } from '@/components/ui/OptionRow';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/theme/tokens';
import { toggleItem } from '@/utils/toggleItem';

import type { ChoiceField } from './attributeNames';
import { type ChoiceOption, filterChoiceOptions, listChoiceOptions } from './choiceOptions';

interface ChoiceListProps {
  field: ChoiceField;
  multiple: boolean;
  values: string[];
  onChange: (values: string[]) => void;
}

/** The values of `field` as radio buttons or checkboxes. Countries and languages can be searched. */
export function ChoiceList({ field, multiple, values, onChange }: ChoiceListProps): ReactElement {
  const { t } = useTranslation('profile');
  // The order is fixed on opening, so that rows do not move as they are selected.
  const [options] = useState(() => listChoiceOptions(field, values));
  const [searchText, setSearchText] = useState('');
  const listRef = useRef<FlashListRef<ChoiceOption>>(null);

  function changeSearchText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderOption({ value, label }: ChoiceOption): ReactElement {
    return (
      <OptionRow
        role={multiple ? 'checkbox' : 'radio'}
        variant={field === 'gender' ? 'panel' : 'plain'}
        label={label}
        selected={values.includes(value)}
        onPress={() => onChange(multiple ? toggleItem(values, value) : [value])}
      />
    );
  }

  if (field === 'gender') {
    return (
      <View style={styles.genders}>
        {options.map((option) => (
          <Fragment key={option.value}>{renderOption(option)}</Fragment>
        ))}
      </View>
    );
  }
  return (
    <>
      <SearchField label={t(`choices.search.${field}`)} value={searchText} onChangeText={changeSearchText} />
      <FlashList
        ref={listRef}
        data={filterChoiceOptions(options, searchText)}
        extraData={values}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <AppText tone="muted" align="center" style={styles.noMatch}>
            {t('choices.noMatch', { searchText: searchText.trim() })}
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  genders: { gap: spacing.sm },
  noMatch: { paddingVertical: spacing.xxl },
});
