/**
 * Runs a `require` so that its failure is thrown. On Android, Metro reports
 * it as fatal instead, which would end the app and the logger with it.
 */
export const requireLate = <Module>(load: () => Module) => {
  if (typeof ErrorUtils === 'undefined') return load();

  const handler = ErrorUtils.getGlobalHandler();
  let failure: unknown;
  ErrorUtils.setGlobalHandler(error => (failure = error));
  try {
    const loaded = load();
    if (failure) throw failure;
    return loaded;
  } finally {
    ErrorUtils.setGlobalHandler(handler);
  }
};
