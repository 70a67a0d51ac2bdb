import { StaleWriteError } from '../../db/errors';
import type { Positions } from '../../domain/types';
import { useAppDispatch } from '../../store/hooks';
import { replacePositions } from '../../store/positionApi';
import { describeWriteError } from '../ui/describeWriteError';
import { useToast } from '../ui/ToastHost';

type Move = {
  positions: Positions;
  /** Shown in the toast that offers to undo the move. */
  message: string;
  onUndo?(): void;
};

/** Returns a function that saves a move and offers to undo it. It resolves to false on failure. */
export function useMovePeople(): (move: Move) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();

  /** Resolves to the replaced positions, or to null after showing why the write failed. */
  function writePositions(positions: Positions): Promise<Positions | null> {
    return dispatch(replacePositions(positions)).catch((error: unknown) => {
      const message = describeWriteError(error);
      // A restore has replaced the map that a stale write belonged to.
      if (message !== null && !(error instanceof StaleWriteError)) showToast(message);
      return null;
    });
  }

  return async ({ positions, message, onUndo }) => {
    const previousPositions = await writePositions(positions);
    if (!previousPositions) return false;

    const undoMove = async (): Promise<void> => {
      if (await writePositions(previousPositions)) onUndo?.();
    };
    showToast(message, { label: 'Undo', onPress: undoMove });
    return true;
  };
}
