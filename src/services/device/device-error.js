/** A failure that a screen explains to the user. Callers select the message by `code`. */
export class DeviceError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'DeviceError';
    this.code = code;
  }
}
