/** A refusal whose message is written for the painter and is shown unchanged. */
export class UserFacingError extends Error {}
