import type { z } from 'zod';

/** The name of a task function and the schema of its payload. */
export interface TaskContract<Payload extends z.ZodObject = z.ZodObject> {
  name: string;
  payload: Payload;
}

export interface TaskQueue {
  /** The task runs at least once, and is retried when it throws. */
  enqueue<Task extends TaskContract>(task: Task, payload: z.input<Task['payload']>): Promise<void>;
}
