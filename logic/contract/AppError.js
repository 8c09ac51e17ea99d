/**
 * A failure that the user can be told about. `code` is for programs; `message`
 * names the cause and never holds sermon text. `details` adds fields such as
 * `field` (the input at fault) or `status` (the HTTP status).
 */
export class AppError extends Error {
  constructor(code, message, details) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    Object.assign(this, details);
  }
}
