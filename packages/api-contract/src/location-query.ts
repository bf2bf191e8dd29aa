import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** A number in a query string. `z.coerce.number()` would read an empty parameter as 0. */
export const decimalParameterSchema = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/, 'must be a decimal number')
  .transform(Number);

export const locationQuerySchema = z.strictObject({
  lat: decimalParameterSchema.pipe(latitudeSchema),
  lon: decimalParameterSchema.pipe(longitudeSchema),
});
