import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Keys are lower-case hex. */
export interface CaptureKeys {
  netKey: string;
  appKey: string;
  ivIndex: number;
  deviceKeys: { address: number; deviceKey: string }[];
}

/** One line of Wireshark's packet details. */
export interface Field {
  name: string;
  /** A number, or octets as hex, or text. */
  value: number | string;
  label: string;
}

const MAX_OUTPUT_BYTE_COUNT = 500 * 2 ** 20;

/** Returns the fields of each frame of `capture`. */
export function runTshark(capture: Buffer, keys: CaptureKeys): Field[][] {
  const directory = mkdtempSync(join(tmpdir(), 'mesh-wire-'));
  try {
    const capturePath = join(directory, 'capture.pcap');
    writeFileSync(capturePath, capture);
    // Segmented messages are reassembled only in a second pass (-2).
    const options = ['-n', '-2', '-r', capturePath, '-T', 'pdml', ...listKeyOptions(keys)];
    const pdml = execFileSync('tshark', options, {
      // An empty configuration directory keeps the developer's own preferences out.
      env: { ...process.env, WIRESHARK_CONFIG_DIR: directory, LC_ALL: 'C.UTF-8' },
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTE_COUNT,
      stdio: 'pipe',
    });
    return pdml.split('<packet>').slice(1).map(parseFrame);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

function listKeyOptions({ netKey, appKey, ivIndex, deviceKeys }: CaptureKeys): string[] {
  const toHex = (value: number, digitCount: number) => value.toString(16).padStart(digitCount, '0');
  const rows = [
    `btmesh_nw_keys:"0x${netKey}","0x${appKey}","0x${toHex(ivIndex, 8)}"`,
    ...deviceKeys.map(
      ({ address, deviceKey }) => `btmesh_dev_keys:"0x${deviceKey}","0x${toHex(address, 4)}"`,
    ),
  ];
  return rows.flatMap((row) => ['-o', `uat:${row}`]);
}

function parseFrame(packetXml: string): Field[] {
  return [...packetXml.matchAll(/<(?:field|proto) [^>]*>/g)].map(([tag]) => {
    const attributes = new Map(
      [...tag.matchAll(/(\w+)="([^"]*)"/g)].map(([, name, text]) => [name, text]),
    );
    const shown = attributes.get('show') ?? '';
    const isOctets =
      !attributes.has('unmaskedvalue') &&
      shown.includes(':') &&
      shown.replaceAll(':', '') === attributes.get('value');
    return {
      name: attributes.get('name') ?? '',
      value: isOctets ? shown.replaceAll(':', '') : parseShownValue(shown),
      label: attributes.get('showname') ?? '',
    };
  });
}

function parseShownValue(shown: string): number | string {
  if (shown === 'True' || shown === 'False') return Number(shown === 'True');
  return /^(-?\d+|0x[0-9a-f]+)$/.test(shown) ? Number(shown) : shown;
}
