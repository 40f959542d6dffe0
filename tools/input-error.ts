import { z } from 'zod';

/** A fault in a file that the builder reads. Its message names the file and the line. */
export class InputError extends Error {
  constructor(file: string, line: number | null, problem: string) {
    super(`${file}${line === null ? '' : `:${line}`}: ${problem}`);
    this.name = 'InputError';
  }
}

/** The builder's way with a fault: stop at the first. */
export function stopAt(error: InputError): never {
  throw error;
}

export function describeError(error: unknown): string {
  return error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
}
