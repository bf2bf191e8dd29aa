import { z } from 'zod';

/** An id that the app generates. It admits no decimal point, so it cannot hold a coordinate. */
export const randomIdSchema = z
  .string()
  .regex(/^[\w-]{8,64}$/, 'must be 8 to 64 letters, digits, "_" or "-"');
