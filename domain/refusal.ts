export type CauseParams = Record<string, string | number>;

/** Why something was refused. The app words it from `refusals.<code>`. */
export interface Cause {
  code: string;
  params?: CauseParams;
  /** The input field at fault, so that a form can show the cause beside it. */
  field?: string;
}

/** A definite "no" that changed nothing, as opposed to an outage or a broken invariant. */
export class Refusal extends Error {
  readonly reason: Cause;

  constructor(reason: Cause) {
    super(reason.code);
    this.name = 'Refusal';
    this.reason = reason;
  }
}

/** Schemas and forms carry an error as one string, so a cause travels through them encoded. */
export const cause = (code: string, params?: CauseParams): string =>
  JSON.stringify({ code, params });

/** A message that is not an encoded cause is the schema library's own: a wrong type or shape. */
export const readCause = (message: string, field = ''): Cause =>
  message.startsWith('{')
    ? JSON.parse(message)
    : { code: 'badInput', params: { field } };
