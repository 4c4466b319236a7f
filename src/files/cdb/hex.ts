/** The database writes numbers as upper-case hex. */
export function formatHex(value: number, digitCount = 4): string {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

export function formatUuid(hex: string): string {
  return hex.toUpperCase().replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
