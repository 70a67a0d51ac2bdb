import { DiskFullError, DuplicateNameError } from '../../db/errors';

/** Maps the error of a rolled-back write to the user's words. Returns null if there is none. */
export function describeWriteError(error: unknown): string | null {
  if (error === undefined || error === null) return null;
  if (error instanceof DuplicateNameError) return 'You already use this name. Choose another.';
  if (error instanceof DiskFullError) {
    return 'Your phone is out of space, so this wasn’t saved. Free some up, then try again.';
  }
  return 'This couldn’t be saved. Nothing was changed, so you can try again.';
}
