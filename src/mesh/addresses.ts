export function isUnicastAddress(address: number): boolean {
  return address >= 0x0001 && address <= 0x7fff;
}

export function isVirtualAddress(address: number): boolean {
  return address >= 0x8000 && address <= 0xbfff;
}
