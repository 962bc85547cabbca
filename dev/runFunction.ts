import { z } from 'zod';

const scheduledEndpointSchema = z.object({ scheduleTrigger: z.object({}) });

/** Invokes the handler of a Cloud Function directly, through the SDK's `run` method. */
export async function runFunction(
  functions: Record<string, object>,
  name: string,
  event: object,
): Promise<unknown> {
  const cloudFunction = functions[name];
  if (!cloudFunction || !('run' in cloudFunction) || typeof cloudFunction.run !== 'function') {
    throw new TypeError(`createFunctions exports no runnable function named ${name}`);
  }
  return cloudFunction.run(event);
}

/** The Functions emulator ignores `onSchedule`, so local runs invoke those handlers here. */
export async function runScheduledFunctions(functions: Record<string, object>): Promise<void> {
  for (const [name, cloudFunction] of Object.entries(functions)) {
    const endpoint = '__endpoint' in cloudFunction ? cloudFunction.__endpoint : null;
    if (scheduledEndpointSchema.safeParse(endpoint).success) {
      await runFunction(functions, name, { scheduleTime: new Date().toISOString() });
    }
  }
}
