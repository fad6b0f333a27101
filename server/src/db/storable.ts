/** Text from a model, page or file, without the characters that a text column refuses. */
export function storable(text: string): string {
  return text.replaceAll('\0', '').toWellFormed();
}
