import { checkPostBody, postFieldsSchema } from '@rafters/contracts/feed';
import type { ImageSource } from '@rafters/contracts/images';
import { z } from 'zod';

export const postFormSchema = postFieldsSchema
  .extend({ image: z.custom<ImageSource>().nullable() })
  .superRefine((post, context) => checkPostBody(post, post.image !== null, context));

export type PostFormValues = z.infer<typeof postFormSchema>;
