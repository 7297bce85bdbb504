/** The outcome of parsing or validating user input. */
export type Result<Value, Failure> =
  { isValid: true; value: Value } | { isValid: false; error: Failure };

export function createValid<Value>(value: Value): Result<Value, never> {
  return { isValid: true, value };
}

export function createInvalid<Failure>(error: Failure): Result<never, Failure> {
  return { isValid: false, error };
}

export function getError<Failure>(result: Result<unknown, Failure>): Failure | undefined {
  return result.isValid ? undefined : result.error;
}
