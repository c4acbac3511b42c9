/** The outcome of an operation with expected failures. The view translates errorCode. */
export type Result<Value extends object, ErrorCode extends string> =
  ({ ok: true } & Value) | { ok: false; errorCode: ErrorCode };
