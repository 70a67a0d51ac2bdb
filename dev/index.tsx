import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '../App';
import type { Services } from '../services/services';
import { browserBackupFileService } from './browser/browserBackupFileService';
import { createBrowserDatabaseService } from './browser/browserDatabaseService';
import { PhoneFrame } from './browser/PhoneFrame';
import { suppressCanvasClicks } from './browser/suppressCanvasClicks';
import { createFakeServices, type FakeServices } from './fakes/fakeServices';
import { resolveScenario } from './scenarios/resolveScenario';
import type { Scenario } from './scenarios/scenario';

declare global {
  interface Window {
    /** Set by a browser test or benchmark before the bundle loads. */
    kithmapScenarioOverrides?: Scenario;
    /** Lets browser tests and the developer console drive the fakes. */
    kithmapFakes: FakeServices;
  }
}

const resolved = resolveScenario();
const scenario = { ...resolved.scenario, ...window.kithmapScenarioOverrides };

const fakes = createFakeServices();
scenario.configureFakes?.(fakes);
window.kithmapFakes = fakes;

const databaseService = createBrowserDatabaseService(resolved.name, scenario);
const services: Services = {
  ...fakes,
  backupFileService: { ...browserBackupFileService, ...scenario.backupFileOverrides },
  databaseService: scenario.wrapDatabaseService?.(databaseService) ?? databaseService,
};

suppressCanvasClicks();
registerRootComponent(() => (
  <PhoneFrame>
    <App services={services} />
  </PhoneFrame>
));
