/** Primitive values only, so that no record that holds a key can be logged whole. */
export type LogFields = Readonly<Record<string, string | number | boolean | null | undefined>>;

/** The log can be exported by the user: never pass a key or other secret. */
export interface Logger {
  info(message: string, fields?: LogFields): void;
  warn(message: string, fields?: LogFields): void;
  error(message: string, fields?: LogFields): void;
}
