import type { Config, Event } from '@bugsnag/expo';

function keepOnlyCode(event: Event): void {
  event.context = undefined;
  for (const error of event.errors) {
    const message = error.errorMessage;
    // The later lines of a message can pass for frames of the stack.
    error.stacktrace = error.stacktrace.filter(
      ({ file, lineNumber }) => lineNumber !== undefined && !message.includes(file),
    );
    error.errorMessage = '';
  }
}

/**
 * A report says what kind of error it was, where in the code and on what device. Messages,
 * breadcrumbs and metadata can all quote a word or note, so none of them is sent.
 */
export const PRIVATE_REPORTS: Partial<Config> = {
  autoTrackSessions: false,
  enabledBreadcrumbTypes: [],
  onBreadcrumb: () => false,
  onError: keepOnlyCode,
  redactedKeys: [/./],
  logger: null,
};
