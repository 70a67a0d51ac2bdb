import { object, ref, string } from 'yup';

import { MAX_CONNECTION_LABEL_LENGTH } from '../../constants/limits';
import type { ConnectionSummary } from '../types';
import { createTextSchema } from '../validation';

export const LABEL_DIRECTIONS = ['forward', 'reverse', 'undirected'] as const;
/** "forward" reads the label from the source to the target. */
export type LabelDirection = (typeof LABEL_DIRECTIONS)[number];

/** A connection with its two people in the order that the user chose them. */
export type ConnectionInput = {
  sourceId: string;
  targetId: string;
  label: string;
  direction: LabelDirection;
};

const personIdSchema = string().required('Choose the two people to connect.');

export const connectionSchema = object({
  sourceId: personIdSchema,
  targetId: personIdSchema.notOneOf([ref('sourceId')], 'Choose two different people.'),
  label: createTextSchema(MAX_CONNECTION_LABEL_LENGTH),
});

/** Returns the `labelSourcePersonId` that `direction` stands for. */
export function getLabelSourceId(
  direction: LabelDirection,
  sourceId: string,
  targetId: string,
): string | null {
  if (direction === 'undirected') return null;
  return direction === 'forward' ? sourceId : targetId;
}

/** The subject of a directed label becomes the source. */
export function toConnectionInput(connection: ConnectionSummary): ConnectionInput {
  const { personAId, personBId, label, labelSourcePersonId } = connection;
  const isReversed = labelSourcePersonId === personBId;
  return {
    sourceId: isReversed ? personBId : personAId,
    targetId: isReversed ? personAId : personBId,
    label: label ?? '',
    direction: labelSourcePersonId === null ? 'undirected' : 'forward',
  };
}
