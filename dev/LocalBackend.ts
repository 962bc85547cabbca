import type { Contract, RequestInput, ResponseOf } from '@inkfold/core/contracts/Contract';
import { AppError, errorDetailsSchema } from '@inkfold/core/errors';
import { HttpsError } from 'firebase-functions/https';

import { createFunctions } from '../functions/src/createFunctions';
import { createLocalServices, type LocalServices } from './createLocalServices';
import { runFunction, runScheduledFunctions } from './runFunction';

/** Runs the production functions in this process, on the emulators and an injected clock. */
export class LocalBackend {
  readonly services: LocalServices;
  readonly functions: Record<string, object>;
  /** The injected clock, in epoch milliseconds. With null, it follows the system clock. */
  now: number | null = null;

  constructor(
    readonly projectId: string,
    mediaDirectory: string,
  ) {
    this.services = {
      ...createLocalServices(projectId, mediaDirectory),
      getNow: () => this.now ?? Date.now(),
    };
    this.functions = createFunctions(this.services);
  }

  /** Calls a callable as `userId`, or signed out with null. Rejects with an `AppError`, as the app's client does. */
  async call<C extends Contract>(
    contract: C,
    userId: string | null,
    request: RequestInput<C>,
    ip = '192.0.2.1',
  ): Promise<ResponseOf<C>> {
    const responseSchema: C['response'] = contract.response;
    try {
      const response = await runFunction(this.functions, contract.name, {
        data: request,
        auth: userId === null ? undefined : { uid: userId },
        rawRequest: { ip, headers: { 'x-forwarded-for': ip } },
      });
      return responseSchema.parse(response);
    } catch (error) {
      if (!(error instanceof HttpsError)) throw error;
      const { code, params } = errorDetailsSchema.parse(error.details);
      throw new AppError(code, error.message, params);
    }
  }

  /** Runs pending tasks, and those they enqueue. A task that throws stays pending. */
  async runTasks(): Promise<void> {
    const { pendingTasks } = this.services.taskQueue;
    for (let task = pendingTasks.shift(); task; task = pendingTasks.shift()) {
      try {
        await runFunction(this.functions, task.name, { data: task.payload });
      } catch (error) {
        pendingTasks.push(task);
        throw error;
      }
    }
  }

  /** Runs every scheduled function once, and then the pending tasks. */
  async runScheduler(): Promise<void> {
    await runScheduledFunctions(this.functions);
    await this.runTasks();
  }
}
