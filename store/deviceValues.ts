import { setDeviceValue } from '../db/deviceValueRepository';
import type { DeviceValueDefinition } from '../domain/deviceValues';
import { deviceValuesSlice } from './deviceValuesSlice';
import type { AppThunk, RootState } from './rootReducer';

export function selectDeviceValue<Value>(
  state: RootState,
  { key, defaultValue }: DeviceValueDefinition<Value>,
): Value {
  return (state.deviceValues[key] as Value | undefined) ?? defaultValue;
}

/**
 * Applies `value` at once, then stores it. Resolves to the error if storing failed, else to null.
 * It never rejects: a filter or sort order stays usable until the next launch on a full disk.
 */
export function saveDeviceValue<Value>(
  { key }: DeviceValueDefinition<Value>,
  value: Value,
): AppThunk<Promise<Error | null>> {
  return (dispatch, _getState, { database }) => {
    dispatch(deviceValuesSlice.actions.cacheDeviceValue({ key, value }));
    return setDeviceValue(database, key, value).then(
      () => null,
      (error: Error) => error,
    );
  };
}

/** Stores `value`, and applies it only once that has committed. Rejects if storing failed. */
export function commitDeviceValue<Value>(
  { key }: DeviceValueDefinition<Value>,
  value: Value,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await setDeviceValue(database, key, value);
    dispatch(deviceValuesSlice.actions.cacheDeviceValue({ key, value }));
  };
}
