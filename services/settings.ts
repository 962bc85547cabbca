import { z } from 'zod/v4';

const requiredSchema = z.string().trim().min(1);

const settingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: requiredSchema,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: requiredSchema,
  EXPO_PUBLIC_OPERATOR_NAME: requiredSchema,
  EXPO_PUBLIC_OPERATOR_ADDRESS: requiredSchema,
  EXPO_PUBLIC_OPERATOR_EMAIL: z.string().trim().pipe(z.email()),
});

/** Throws with the names of the missing and invalid settings. */
export function parseSettings(
  environment: Record<keyof z.infer<typeof settingsSchema>, string | undefined>,
) {
  const result = settingsSchema.safeParse(environment);
  if (!result.success) {
    const names = result.error.issues.map((issue) => issue.path.join('.'));
    throw new Error(`Missing or invalid settings: ${names.join(', ')}. See .env.example.`);
  }
  return {
    firebaseOptions: {
      apiKey: result.data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: result.data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    operator: {
      name: result.data.EXPO_PUBLIC_OPERATOR_NAME,
      postalAddress: result.data.EXPO_PUBLIC_OPERATOR_ADDRESS,
      email: result.data.EXPO_PUBLIC_OPERATOR_EMAIL,
    },
  };
}
