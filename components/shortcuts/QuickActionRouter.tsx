import { router } from 'expo-router';
import { useEffect } from 'react';

import type { QuickActionId } from '../../constants/quickActions';
import { toLocalDate } from '../../domain/dates';
import { openTab } from '../../hooks/openTab';
import { useServices } from '../../hooks/useServices';
import { useIsAppConcealed } from '../lock/useIsAppConcealed';

function routeQuickAction(actionId: QuickActionId): void {
  switch (actionId) {
    case 'addPerson':
      return router.navigate('/person/new');
    case 'todayEntry':
      // A warm start can deliver the action before `useToday` has seen the foreground event.
      return router.navigate(`/entry/${toLocalDate(new Date())}`);
    case 'search':
      return openTab('/people?focusSearch=1');
  }
}

/** Opens the screen of a home-screen shortcut. The service buffers it until the app is unlocked. */
export function QuickActionRouter(): null {
  const { quickActionService } = useServices();
  const isAppConcealed = useIsAppConcealed();

  useEffect(() => {
    quickActionService.registerActions();
  }, [quickActionService]);

  useEffect(() => {
    if (isAppConcealed) return undefined;
    return quickActionService.subscribe(routeQuickAction);
  }, [quickActionService, isAppConcealed]);

  return null;
}
