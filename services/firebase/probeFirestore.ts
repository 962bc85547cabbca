import { z } from 'zod/v4';

const PROBE_TIMEOUT_MS = 15_000;

const firestoreErrorSchema = z.object({ error: z.object({ code: z.number().lt(500) }) });

/**
 * Resolves if Firestore itself answers, and not a captive portal or a gateway. It requests a
 * document that the rules deny: that needs no sign-in, has no cold start and reads nothing.
 */
export async function probeFirestore(origin: string, projectId: string): Promise<void> {
  const url = `${origin}/v1/projects/${projectId}/databases/(default)/documents/probes/reachability`;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: controller.signal });
    firestoreErrorSchema.parse(await response.json());
  } finally {
    clearTimeout(timer);
  }
}
