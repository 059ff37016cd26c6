import * as z from 'zod/mini';
import { idSchema, lineSchema, timestampSchema } from './validation';

export const PHOTO_KINDS = ['before', 'reference', 'test', 'finished'] as const;
const PHOTO_OWNER_TYPES = ['project', 'miniature', 'layer'] as const;

export type PhotoKind = (typeof PHOTO_KINDS)[number];

/** Relative to the document directory. */
export const PHOTO_DIRECTORY = 'photos';

export const photoFieldsSchema = z.object({ kind: z.enum(PHOTO_KINDS), caption: lineSchema });

export const photoSchema = z.extend(photoFieldsSchema, {
  id: idSchema,
  ownerType: z.enum(PHOTO_OWNER_TYPES),
  ownerId: idSchema,
  /** Relative to the document directory, which iOS moves when the app is updated. */
  fileUri: z.string().check(z.regex(new RegExp(`^${PHOTO_DIRECTORY}/[\\w-]+\\.(jpg|png)$`))),
  takenAt: timestampSchema,
});

export type PhotoFields = z.output<typeof photoFieldsSchema>;
export type Photo = z.output<typeof photoSchema>;
export type PhotoOwner = Pick<Photo, 'ownerType' | 'ownerId'>;
