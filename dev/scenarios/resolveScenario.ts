import { contactScenarios } from './contactScenarios';
import { dataScenarios } from './dataScenarios';
import { lockScenarios } from './lockScenarios';
import { reminderScenarios } from './reminderScenarios';
import type { Scenario } from './scenario';
import { storageScenarios } from './storageScenarios';

const STORAGE_KEY = 'kithmap.scenario';

const SCENARIOS: Record<string, Scenario> = {
  ...dataScenarios,
  ...storageScenarios,
  ...lockScenarios,
  ...reminderScenarios,
  ...contactScenarios,
};

/** Returns the scenario that the URL names, else the last one used, and remembers it. */
export function resolveScenario(): { name: string; scenario: Scenario } {
  const url = new URL(location.href);
  const name = url.searchParams.get('scenario') ?? localStorage.getItem(STORAGE_KEY) ?? 'sample';
  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new Error(`scenario "${name}" is not one of: ${Object.keys(SCENARIOS).join(', ')}`);
  }
  localStorage.setItem(STORAGE_KEY, name);

  // The router would pass the parameter on to the screens.
  url.searchParams.delete('scenario');
  history.replaceState(null, '', url);
  return { name, scenario: SCENARIOS[name] };
}
