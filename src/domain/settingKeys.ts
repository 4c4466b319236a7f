export type SettingValue = string | number | boolean;

/** A setting key is the name of its kind, then its arguments, separated by colons. */
export function createSettingKey(kindName: string, ...args: (string | number)[]): string {
  return [kindName, ...args].join(':');
}

export function parseSettingKey(key: string): { kindName: string; args: string[] } {
  const [kindName = '', ...args] = key.split(':');
  return { kindName, args };
}

/** The value of a `publication` setting. */
export function formatPublication(address: number, periodS: number): string {
  return `${address}/${periodS}`;
}

export function parsePublication(value: SettingValue): { address: number; periodS: number } {
  const [address = 0, periodS = 0] = String(value).split('/').map(Number);
  return { address, periodS };
}
