export const browserImagePicker = {};
