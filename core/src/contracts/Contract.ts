import type { z } from 'zod/v4';

/** The name and the wire format of a callable function, shared by the app and the server. */
export interface Contract<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  name: string;
  request: Request;
  response: Response;
  /** Client timeout, for callables that need more than the default. */
  timeoutMs?: number;
}

/** What a caller passes. */
export type RequestInput<C extends Contract> = z.input<C['request']>;
/** What a handler receives, after parsing. */
export type RequestOf<C extends Contract> = z.output<C['request']>;
export type ResponseOf<C extends Contract> = z.output<C['response']>;
