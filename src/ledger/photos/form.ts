import * as z from 'zod';
import { encodeFieldError } from '../../values/fieldError';
import {
  createOptionalFieldSchema,
  createOptionalTextSchema,
  parseDay,
  requiredIdSchema,
  TEXT_LIMITS,
} from '../fieldSchemas';
import type { Photo } from './queries';

export const imageSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('none') }),
  z.object({ kind: z.literal('stored'), fileName: z.string() }),
  z.object({ kind: z.literal('picked'), path: z.string() }),
]);

/** A form's image: none, the record's stored file, or a temporary file from the photo picker. */
export type ImageValue = z.output<typeof imageSchema>;

export function toImageValue(fileName: string | null | undefined): ImageValue {
  return fileName ? { kind: 'stored', fileName } : { kind: 'none' };
}

export const photoSchema = z
  .object({
    jobId: requiredIdSchema,
    image: imageSchema,
    caption: createOptionalTextSchema(TEXT_LIMITS.description),
    referenceLabel: createOptionalTextSchema(TEXT_LIMITS.label),
    takenAt: createOptionalFieldSchema(parseDay),
  })
  .refine(
    ({ image, caption, referenceLabel }) => image.kind !== 'none' || caption || referenceLabel,
    {
      path: ['caption'],
      message: encodeFieldError({ code: 'photoIsEmpty' }),
    },
  );

export type PhotoForm = z.input<typeof photoSchema>;
export type PhotoValues = z.output<typeof photoSchema>;

export function toPhotoForm(photo: Partial<Photo>): PhotoForm {
  return {
    jobId: photo.jobId ?? '',
    image: toImageValue(photo.filePath),
    caption: photo.caption ?? '',
    referenceLabel: photo.referenceLabel ?? '',
    takenAt: photo.takenAt ?? '',
  };
}
