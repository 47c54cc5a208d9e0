import { z } from 'zod';

const LOGO_TYPES = ['image/png', 'image/jpeg'] as const;
/** Of the picture that a person chooses. Their device shrinks it to what the server keeps. */
export const MAX_LOGO_FILE_MEGABYTES = 25;
/** Every device stores the logo and every letter PDF carries it. */
export const MAX_LOGO_BYTES = 200 * 1024;
export const MAX_LOGO_SIDE = 1200;

export const logoInput = z.strictObject({
  /** A PNG or a JPEG. */
  file: z
    .string()
    .min(1)
    .max(Math.ceil(MAX_LOGO_BYTES / 3) * 4, { error: 'logo_too_large', abort: true })
    .pipe(z.base64('logo_unreadable')),
});

export const logo = z.object({
  /** Changes with the picture. */
  id: z.string(),
  mediaType: z.enum(LOGO_TYPES),
  /** In pixels. */
  width: z.int().positive(),
  height: z.int().positive(),
  /** In base 64. */
  data: z.string(),
});
export type Logo = z.output<typeof logo>;

export const logoUri = ({ mediaType, data }: Logo): string => `data:${mediaType};base64,${data}`;
