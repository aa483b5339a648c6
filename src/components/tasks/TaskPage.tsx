import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { AnswerValue, TaskType } from '@/services/api/generated/types.gen';
import { fontFamilies } from '@/theme/textStyles';
import { spacing } from '@/theme/tokens';
import { describeTask } from '@/utils/answers/describeTask';
import { formatAnswer } from '@/utils/answers/formatAnswer';

import { ChoiceControl } from './controls/ChoiceControl';
import { NumberControl } from './controls/NumberControl';
import { RatingControl } from './controls/RatingControl';
import type { TaskControlProps } from './controls/TaskControlProps';
import { TextControl } from './controls/TextControl';

interface TaskPageProps extends TaskControlProps {
  /** This phone's input, when an answer from another phone replaced it. */
  replacedInput?: AnswerValue;
}

const CONTROLS: Record<TaskType, ComponentType<TaskControlProps>> = {
  singleChoice: ChoiceControl,
  multiChoice: ChoiceControl,
  shortText: TextControl,
  longText: TextControl,
  rating: RatingControl,
  number: NumberControl,
};

/** A longer prompt at title size would push its control off a small screen. */
const MAX_TITLE_PROMPT_LENGTH = 120;

export function TaskPage({ replacedInput, ...controlProps }: TaskPageProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { task, input, onChange } = controlProps;
  const Control = CONTROLS[task.type];
  // A radio button cannot be unselected by pressing it.
  const canClear = !task.required && input !== null && ['singleChoice', 'rating'].includes(task.type);

  return (
    <>
      <View style={styles.heading}>
        <AppText
          variant="title"
          role="heading"
          style={task.prompt.length > MAX_TITLE_PROMPT_LENGTH && styles.longPrompt}
        >
          {task.prompt}
        </AppText>
        <AppText tone="muted">{describeTask(task)}</AppText>
      </View>
      <Control {...controlProps} />
      {canClear && (
        <Button variant="text" label={t('clearAnswer')} onPress={() => onChange(null)} style={styles.clear} />
      )}
      {replacedInput !== undefined && (
        <Notice
          tone="info"
          title={t('replaced.title')}
          message={t('replaced.message', { answer: formatAnswer(task, replacedInput) })}
          action={{ label: t('replaced.restore'), onPress: () => onChange(replacedInput) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, marginTop: spacing.sm, marginBottom: spacing.sm },
  longPrompt: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  clear: { alignSelf: 'flex-start' },
});
