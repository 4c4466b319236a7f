/** Whether another app opened a file in this one: `file:` on iOS, `content:` on Android. */
export function isFileUrl(url: string): boolean {
  return /^(file|content):\/\//.test(url);
}
