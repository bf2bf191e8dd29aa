import { z } from 'zod';

/** The body of every response with a status of 400 or more. `message` names the cause. */
export const errorResponseSchema = z.object({ statusCode: z.int(), message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
