export type FieldMessages = Record<string, string>;

/** What a 409 adds to its body, so that the app can offer a way on. */
export type RefusalDetails = {
  /** `score_conflict`: what is locked now. */
  current?: { marksTenths: number[] | null; deductionTenths: number; scoreVersion: number };
  /** `unscored_performers`: who has no result. */
  performanceIds?: string[];
  /** `follow_up_exists`, `round_running`: the round in the way. */
  roundId?: string;
};

export type ErrorBody = { code: string; message: string; fields?: FieldMessages } & RefusalDetails;

/** A command turned down. Its message is written for the host and is shown as it is. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }
}

export function forbidden(message: string): Refusal {
  return new Refusal(403, { code: 'forbidden', message });
}

export function notFound(what: string): Refusal {
  return new Refusal(404, { code: 'not_found', message: `This ${what} does not exist, or was deleted.` });
}

export function conflict(code: string, message: string, details?: RefusalDetails): Refusal {
  return new Refusal(409, { code, message, ...details });
}

export function invalid(fields: FieldMessages): Refusal {
  const message = [...new Set(Object.values(fields))].slice(0, 3).join(' ');
  return new Refusal(422, { code: 'invalid', message, fields });
}
