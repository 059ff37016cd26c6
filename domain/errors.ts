/** A refusal whose message is written for the painter and is shown unchanged. */
export class UserFacingError extends Error {}

/** The message of any other error is technical, so the painter sees `fallbackMessage` instead. */
export function getUserFacingMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}
