import { z } from 'zod';

const requiredSchema = z.string().trim().min(1);

const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSchema,
});

/** Returns the Firebase options, or throws with the names of the missing settings. */
export function parseSettings(
  environment: Record<keyof z.infer<typeof settingsSchema>, string | undefined>,
) {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) {
    const names = result.error.issues.map((issue) => issue.path.join('.'));
    throw new Error(`Missing settings: ${names.join(', ')}. See .env.example.`);
  }
  return {
    apiKey: result.data.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: result.data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  };
}
