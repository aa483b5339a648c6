export function useAnswerSync(): void {}
