/** The user, or a policy, refused the permission that a call needs. */
export class PermissionError extends Error {
  constructor(message = 'permission denied') {
    super(message);
    this.name = 'PermissionError';
  }
}
