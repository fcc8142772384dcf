export function createTestImagePicker() {
  return {};
}
