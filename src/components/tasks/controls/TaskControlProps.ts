import type { Task } from '@/services/api/generated/types.gen';
import type { AnswerInput } from '@/utils/answers/checkAnswer';

export interface TaskControlProps {
  task: Task;
  input: AnswerInput;
  error?: string;
  onChange: (input: AnswerInput) => void;
  /** Called by the keyboard's return key. */
  onNext: () => void;
}
