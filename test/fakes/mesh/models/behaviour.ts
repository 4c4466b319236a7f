import type { AccessMessage, AccessOpcode, ParamsOf } from '../../../../src/mesh/messages';
import type { SimulatedNode } from '../SimulatedNode';
import type { SimulatedOutput } from '../SimulatedOutput';

interface MessageContext {
  node: SimulatedNode;
  elementIndex: number;
  /** The output that the element belongs to. */
  output: SimulatedOutput;
  /** True when the TID repeats the previous transaction, which is answered but not applied. */
  isRepeat: boolean;
}

/** Returns the status, or undefined when firmware sends no reply, as for a prohibited value. */
export type MessageHandler<Name extends AccessOpcode> = (
  params: ParamsOf<Name>,
  context: MessageContext,
) => AccessMessage | undefined;

/** The messages that one model handles. */
export type ModelBehaviour = { [Name in AccessOpcode]?: MessageHandler<Name> };
