import type { DeviceValueDefinition } from '../domain/deviceValues';
import { saveDeviceValue, selectDeviceValue } from '../store/deviceValues';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** Like `useState`, for a value that survives a restart. See `saveDeviceValue` for the setter. */
export function useDeviceValue<Value>(
  definition: DeviceValueDefinition<Value>,
): [Value, (value: Value) => Promise<Error | null>] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectDeviceValue(state, definition));
  return [value, (nextValue) => dispatch(saveDeviceValue(definition, nextValue))];
}
