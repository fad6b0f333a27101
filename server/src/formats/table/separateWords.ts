/** Puts spaces between the words of a snake_case or camelCase `header`. */
export function separateWords(header: string): string {
  return header.replace(/_|(?<=[a-z])(?=[A-Z])/g, ' ');
}
