import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { createDeviceKey } from '../../../src/bluetooth/crypto/keys';
import {
  decodeLowerTransportPdu,
  encodeAccessMessage,
} from '../../../src/bluetooth/transport/lowerTransport';
import { OutgoingAccessMessage } from '../../../src/bluetooth/transport/OutgoingAccessMessage';
import { Reassembler } from '../../../src/bluetooth/transport/Reassembler';
import { VirtualClock } from '../../fakes/VirtualClock';
import samples from '../fixtures/specificationSamples.json';

const findSample = (number) => samples.messages.find((sample) => sample.number === number);
const { access, ivIndex, src, dst, ttl, networkPdus } = findSample(6);
const SEQ_ZERO = 2475;

describe('sending sample message 6', () => {
  function createMessage() {
    let nextSeq = access.seq;
    const state = {
      takeSequenceNumbers: (count) => ({ ivIndex, src, seq: (nextSeq += count) - count }),
    };
    const key = createDeviceKey(hexToBytes(access.key));
    const message = new OutgoingAccessMessage(state, {
      accessPdu: hexToBytes(access.accessPdu),
      key,
      dst,
      ttl,
    });
    const transmit = () =>
      message
        .createNetworkPdus()
        .map(({ seq, transportPdu }) => ({ seq, lowerTransportPdu: bytesToHex(transportPdu) }));
    return { message, transmit };
  }

  test('transmits the published segments', () => {
    expect(networkPdus).toMatchObject(createMessage().transmit());
  });

  test('answers the acknowledgment of message 7 with message 8', () => {
    const { message, transmit } = createMessage();
    transmit();

    message.applyAcknowledgment({ seqZero: SEQ_ZERO, ackedSegments: 0b10 });

    expect(findSample(8).networkPdus).toMatchObject(transmit());
  });

  test('ignores the acknowledgment of another message', () => {
    const { message, transmit } = createMessage();
    transmit();

    message.applyAcknowledgment({ seqZero: SEQ_ZERO - 1, ackedSegments: 0b10 });

    expect(transmit()).toHaveLength(2);
  });

  test('encrypts anew when every segment was acknowledged but no reply came', () => {
    const { message, transmit } = createMessage();
    transmit();

    message.applyAcknowledgment({ seqZero: SEQ_ZERO, ackedSegments: 0b11 });

    const [{ lowerTransportPdu }] = transmit();
    expect(decodeLowerTransportPdu(hexToBytes(lowerTransportPdu), false).seqZero).toBe(
      SEQ_ZERO + 2,
    );
  });
});

describe('receiving sample message 6', () => {
  const [firstSegment, secondSegment] = networkPdus;
  const [repeatedFirstSegment] = findSample(8).networkPdus;

  function createReceiver() {
    const clock = new VirtualClock();
    const acknowledgments = [];
    const reassembler = new Reassembler(clock, (_pdu, _seqZero, ackedSegments) =>
      acknowledgments.push(ackedSegments),
    );
    const receive = ({ seq, lowerTransportPdu }, { isFresh = true, ...header } = {}) => {
      const segment = decodeLowerTransportPdu(hexToBytes(lowerTransportPdu), false);
      return reassembler.addSegment({ ivIndex, src, dst, seq, ...header }, segment, isFresh);
    };
    return { clock, acknowledgments, receive };
  }

  test('completes the message with the retransmitted segment of message 8', () => {
    const { receive } = createReceiver();
    receive(secondSegment);

    expect(receive(repeatedFirstSegment)).toMatchObject({
      seq: access.seq,
      upperPdu: hexToBytes(access.upperTransportPdu),
    });
  });

  test('accepts segments that a relay has reordered', () => {
    const { receive } = createReceiver();
    receive(secondSegment);

    expect(receive(firstSegment, { isFresh: false })).not.toBeNull();
  });

  test("completes the message although the source's later message to a group interleaves", () => {
    const { receive } = createReceiver();
    const seq = secondSegment.seq + 1;
    const [groupSegment] = encodeAccessMessage(new Uint8Array(20), { aid: 1, seq });
    receive(firstSegment);
    receive({ seq, lowerTransportPdu: bytesToHex(groupSegment) }, { dst: 0xc000 });

    expect(receive({ ...secondSegment, seq: seq + 1 })).toMatchObject({
      upperPdu: hexToBytes(access.upperTransportPdu),
    });
  });

  test('acknowledges the segments received when the rest does not arrive', async () => {
    const { clock, acknowledgments, receive } = createReceiver();

    receive(secondSegment);
    await clock.advanceTime(1000);

    expect(acknowledgments).toEqual([0b10]);
  });

  test('acknowledges a repeated message again without delivering it', async () => {
    const { clock, acknowledgments, receive } = createReceiver();
    networkPdus.forEach((segment) => receive(segment));

    await clock.advanceTime(500);

    const message = receive(repeatedFirstSegment);

    expect({ message, acknowledgments }).toEqual({ message: null, acknowledgments: [0b11, 0b11] });
  });

  test('does not start a message from replayed segments', () => {
    const { receive } = createReceiver();

    expect(networkPdus.map((segment) => receive(segment, { isFresh: false }))).toEqual([
      null,
      null,
    ]);
  });

  test('discards a message that stays incomplete for 10 s', async () => {
    const { clock, receive } = createReceiver();
    receive(firstSegment);

    await clock.advanceTime(10_001);

    expect(receive(secondSegment)).toBeNull();
  });

  test('evicts the oldest incomplete message when many sources send', () => {
    const { receive } = createReceiver();
    receive(firstSegment);

    for (let otherSrc = 100; otherSrc < 1100; otherSrc++) receive(firstSegment, { src: otherSrc });

    expect(receive(secondSegment)).toBeNull();
  });
});
