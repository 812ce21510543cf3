/** No usable response arrived: no connection, a timeout, an abort or a captive portal. */
export class NetworkError extends Error {}

/** The server answered with an error status, or with a body that does not match the schema. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}
