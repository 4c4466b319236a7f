import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { decodeAccessPdu, encodeAccessPdu } from '../../../src/bluetooth/access/accessPdu';
import { TestBench } from './testBench';

function exchangePdus(bench, dst, requests) {
  const replies = requests.map((hex) => bench.send(dst, decodeAccessPdu(hexToBytes(hex))));
  const reply = replies.at(-1);
  return reply ? bytesToHex(encodeAccessPdu(reply)) : null;
}

const APP_KEY_ADD = '0000000063964771734fbd76e3b40519d1d94a48';
const BIND_CTL = '803d010000000313';
const SUBSCRIBE_CTL = '801b010001c00313';

// Each case: the requests in order, and the reply to the last one, recorded from Zephyr 3.7.99.
test.each([
  ['a binding before AppKey Add', ['803d010000000010'], '803e03010000000010'],
  ['a repeated AppKey Add', [APP_KEY_ADD, APP_KEY_ADD], '800300000000'],
  ['another key at a used index', [APP_KEY_ADD, `00000000${'11'.repeat(16)}`], '800306000000'],
  ['an unknown NetKey index', [`00051000${'11'.repeat(16)}`], '800304051000'],
  ['a Get to an unbound model', [APP_KEY_ADD, '8201'], null],
  ['a binding of an absent model', [APP_KEY_ADD, '803d010000000613'], '803e02010000000613'],
  ['a binding on an unknown element', [APP_KEY_ADD, '803d090000000010'], '803e01090000000010'],
  [
    'a binding of the Configuration Server',
    [APP_KEY_ADD, '803d010000000000'],
    '803e0d010000000000',
  ],
  ['the bindings of a base model', [APP_KEY_ADD, BIND_CTL, '804b01000013'], '804c0001000013'],
  ['the subscriptions of a base model', [SUBSCRIBE_CTL, '802901000010'], '802a000100001001c0'],
  ['the subscriptions of an unrelated model', [SUBSCRIBE_CTL, '802901000612'], '802a0001000612'],
  ['a subscription to a unicast address', ['801b010005000313'], '801f01010005000313'],
  ['deleting an absent subscription', ['801c010002c00313'], '801f00010002c00313'],
  ['a model that cannot publish', ['03010001c000000500000413'], '8019070100000000000000000413'],
  ['Default TTL Get', ['800c'], '800e07'],
  ['Relay Get', ['8026'], '80280108'],
  ['Node Reset', ['8049'], '804a'],
])('answers %s as Zephyr does', (_, requests, expected) => {
  const bench = new TestBench();
  const node = bench.provisionNode('fixture');

  expect(exchangePdus(bench, node.address, requests)).toBe(expected);
});

const CTL_SET = '825e9999a00f0000050000';
const CLEAR_ENTRY = '60010000000000f0000000';

// Recorded from the model servers of Telink SIG Mesh SDK V3.1.0.5.
test.each([
  ['OnOff Set with the default transition', ['820200010000', '82020102'], '820400010a'],
  ['CTL Set', [CTL_SET], '82609999a00f'],
  ['a repeated TID with other values', [CTL_SET, '825e0010b80b0000050000'], '82609999a00f'],
  ['CTL Set with a transition', [CTL_SET, '825effffb80b0000060a00'], '82609999a00fffffb80b0a'],
  ['a temperature below the range', ['825effffd0070000070000'], '8260ffff8c0a'],
  ['LC Mode Get', ['8291'], '829400'],
  ['LC Occupancy Mode Get', ['8295'], '829801'],
  ['LC Property Set', ['623c00a0bb0d'], '643c00a0bb0d'],
  ['Scene Store', ['82460100', '82460200'], '824500020001000200'],
  ['Scene Recall with a transition', ['82460200', '824202000c0a00'], '5e00000002000a'],
  ['recalling an absent scene', ['82460200', '824263000d0000'], '5e020200'],
  ['Time Get before Time Set', ['8237'], '5d0000000000'],
  ['Time Set', ['5c6564ee30000000490244'], '5d6564ee30000000490244'],
  ['reading an undefined schedule entry', ['824805'], '5f05000000000000000000'],
  ['Scheduler Get after clearing an entry', [CLEAR_ENTRY, '8249'], '824a0200'],
  ['Battery Get without a battery', ['8223'], '8224ffffffffffffffff'],
])('answers %s as Telink does', (_, requests, expected) => {
  const bench = new TestBench();
  const node = bench.addBoundNode('twoElementFixture', { firmware: 'telink' });

  expect(exchangePdus(bench, node.address, requests)).toBe(expected);
});
