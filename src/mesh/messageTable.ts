export type KeyKind = 'device' | 'application';

/** One message of a model. */
export interface MessageDefinition {
  /** Only its type is used, so it is written `{} as Params`. Left out for no parameters. */
  params?: object;
  /** The opcode of the reply, in the same table. A message that has one is a request. */
  status?: string;
  /** True when the message carries a transaction identifier, which a retransmission repeats. */
  hasTid?: boolean;
  /** The parameters that the status must repeat to answer this request. */
  matchingFields?: readonly string[];
  /** Replaces `matchingFields` for a status that does not repeat the request's parameters. */
  isMatchingStatus?(params: object, statusParams: object): boolean;
  /** The typical number of PDUs of a segmented status, used for pacing until one is measured. */
  replyPduCount?: number;
}

export type DefinedParams<Definition> = Definition extends { params: infer Params }
  ? Params
  : Record<string, never>;

/** Relates the matching of a request to its parameters and to those of its status. */
interface StatusMatching<Params, StatusParams> {
  matchingFields?: readonly (keyof Params & keyof StatusParams)[];
  isMatchingStatus?: (params: Params, statusParams: StatusParams) => boolean;
}

type UnknownField<Definition> = Exclude<keyof Definition, keyof MessageDefinition>;

/** Requires a `status` of the same table, and rejects a misspelt field. */
type CheckedDefinition<Table, Definition> = Record<UnknownField<Definition>, never> &
  (Definition extends { status: infer Status extends keyof Table }
    ? StatusMatching<DefinedParams<Definition>, DefinedParams<Table[Status]>>
    : { status?: keyof Table });

/** Type-checks the table of one model, and gives each message the `key` that encrypts it. */
export function defineMessages<const Table extends Record<string, MessageDefinition>>(
  key: KeyKind,
  table: Table & NoInfer<{ [Name in keyof Table]: CheckedDefinition<Table, Table[Name]> }>,
): Table & Record<keyof Table, { key: KeyKind }> {
  const entries = Object.entries(table).map(([name, fields]) => [name, { ...fields, key }]);
  return Object.fromEntries(entries);
}

export interface WithStatus {
  /** 0 is success. */
  status: number;
}

export interface Transition {
  /** Rounded to the nearest encodable time. When left out, the node uses its default. */
  transitionMs?: number;
}

export interface Remaining {
  /** Present during a transition, as the target values are; null when the node does not know it. */
  remainingMs?: number | null;
}
