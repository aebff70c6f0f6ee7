/** Something that whoever runs the server has to put right. Its message is one line, shown without a stack. */
export class SetupError extends Error {}

/** The `code` that Node, SQLite and PostgreSQL put on their errors. */
export function errorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function errorMessage(error: unknown): string {
  return (error instanceof Error && error.message) || errorCode(error) || String(error);
}
