import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { OptionRow } from '@/components/ui/OptionRow';
import { spacing } from '@/theme/tokens';

import type { TaskControlProps } from './TaskControlProps';

export function ChoiceControl({ task, input, error, onChange }: TaskControlProps): ReactElement {
  const isMultiple = task.type === 'multiChoice';
  const selection = [input].flat().filter((option) => typeof option === 'string');
  const isAtLimit = isMultiple && task.max !== null && selection.length >= task.max;

  function toggleOption(toggledOption: string): void {
    onChange(
      task.options.filter((option) =>
        option === toggledOption ? !selection.includes(option) : selection.includes(option),
      ),
    );
  }

  return (
    <>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={task.prompt} style={styles.options}>
        {task.options.map((option) => (
          <OptionRow
            key={option}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option}
            selected={selection.includes(option)}
            disabled={isAtLimit && !selection.includes(option)}
            onPress={() => (isMultiple ? toggleOption(option) : onChange(option))}
          />
        ))}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});
