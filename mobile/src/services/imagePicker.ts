import type { ImageSource } from '@rafters/contracts/images';

/** A picked image has a `data:` URL, because the system may delete the picker's file before a queued write is sent. */
export type ImagePickResult = ImageSource | 'cancelled' | 'denied' | 'unreadable';

export interface ImagePicker {
  /** Opens the system's photo picker. The app asks for photo access at no other time. */
  pickImage(): Promise<ImagePickResult>;
  /** Returns the multipart body that uploads a picked image. */
  createUploadBody(image: ImageSource): Promise<FormData>;
}
