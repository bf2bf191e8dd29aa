import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const buildConfigSchema = z.object({
  EXPO_PUBLIC_API_URL: httpUrlSchema,
  EXPO_PUBLIC_TERMS_URL: httpUrlSchema,
  EXPO_PUBLIC_PRIVACY_URL: httpUrlSchema,
});

/** Throws an error that names each invalid variable. */
export function readBuildConfig(): z.infer<typeof buildConfigSchema> {
  // Expo inlines a variable only where its name is spelled out.
  return buildConfigSchema.parse({
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
    EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
  });
}
