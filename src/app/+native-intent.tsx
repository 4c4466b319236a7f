import { isFileUrl } from '../runtime/fileUrl';

/** An opened file is not a route: `FileExchange.onFileOpened` reports it instead. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return isFileUrl(path) ? null : path;
}
