import { EXPORT_STATUS, isExportOverdue } from '../../domain/backup/exportStatus';
import { useToday } from '../../hooks/useToday';
import { selectDeviceValue } from '../../store/deviceValues';
import { useAppSelector } from '../../store/hooks';

export function useIsExportOverdue(): boolean {
  const today = useToday();
  return useAppSelector((state) => isExportOverdue(selectDeviceValue(state, EXPORT_STATUS), today));
}
