import type { Task } from '@/services/api/generated/types.gen';
import type { RawAnswer } from '@/utils/answers/checkAnswer';

export interface TaskControlProps {
  task: Task;
  input: RawAnswer;
  error?: string;
  onChange: (input: RawAnswer) => void;
  /** Called by the keyboard's return key. */
  onNext: () => void;
}
