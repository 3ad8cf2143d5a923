/** A request timed out, failed on the network or got a non-2xx response, whose code is `status`. */
export class UnreachableError extends Error {
  constructor(message, { status = null, cause } = {}) {
    super(message, { cause });
    this.name = 'UnreachableError';
    this.status = status;
  }
}

/** A response arrived, but its content is not in the expected format. */
export class ParseError extends Error {
  constructor(message, { cause } = {}) {
    super(message, { cause });
    this.name = 'ParseError';
  }
}

export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ParseError('Content is not valid JSON', { cause: error });
  }
}
