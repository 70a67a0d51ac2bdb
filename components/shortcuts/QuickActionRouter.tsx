import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import type { QuickActionId } from '../../constants/quickActions';
import type { LocalDate } from '../../domain/types';
import { openTab } from '../../hooks/openTab';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useIsAppConcealed } from '../lock/useIsAppConcealed';

function routeQuickAction(actionId: QuickActionId, today: LocalDate): void {
  switch (actionId) {
    case 'addPerson':
      return router.navigate('/person/new');
    case 'todayEntry':
      return router.navigate(`/entry/${today}`);
    case 'search':
      return openTab('/people?focusSearch=1');
  }
}

/**
 * Opens the screen of a home-screen shortcut. A warm start delivers the shortcut before the
 * foreground event, which may lock the app or change the date, so the service buffers it until then.
 */
export function QuickActionRouter(): null {
  const { quickActionService } = useServices();
  const today = useToday();
  const isAppConcealed = useIsAppConcealed();
  const [isInForeground, setIsInForeground] = useState(true);
  useAppStateChange('background', () => setIsInForeground(false));
  useAppStateChange('active', () => setIsInForeground(true));
  const canRoute = isInForeground && !isAppConcealed;

  useEffect(() => {
    quickActionService.registerActions();
  }, [quickActionService]);

  useEffect(() => {
    if (!canRoute) return undefined;
    return quickActionService.subscribe((actionId) => routeQuickAction(actionId, today));
  }, [quickActionService, canRoute, today]);

  return null;
}
