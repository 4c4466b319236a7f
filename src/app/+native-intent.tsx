import { isFileUrl } from '../runtime/fileUrl';

/**
 * An opened file is not a route: `FileExchange.onFileOpened` reports it instead. At launch the
 * router still needs a path to build its initial state from.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!isFileUrl(path)) return path;
  return initial ? '/' : null;
}
