export function hasUnsyncedAnswers(_userId: string): Promise<boolean> {
  return Promise.resolve(false);
}

export function clearAnswerDrafts(_userId: string): Promise<void> {
  return Promise.resolve();
}
