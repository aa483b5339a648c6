/** A problem that the developer can fix. Its message says how, and is printed without a stack. */
export class StartupError extends Error {
  override name = 'StartupError';
}
