// A switch on a stand-in. The dev panel, the preview's query string and tests all set it.
import { createStore, type Store } from '@/src/state/createStore';

export interface Scenario<Option extends string = string> extends Store<Option> {
  /** The query parameter and the key in a ScenarioSelection, such as `storage`. */
  key: string;
  options: readonly Option[];
}

export type ScenarioSelection = Record<string, string>;

/** The first option is the default. Keys and options are kebab-case words that the panel shows. */
export function createScenario<Option extends string>(
  key: string,
  options: readonly Option[],
): Scenario<Option> {
  return { key, options, ...createStore(options[0]) };
}

/** Collects the `scenarios` array of every stand-in that has one. */
export function listScenarios(services: object): Scenario[] {
  return Object.values(services).flatMap((service) => service.scenarios ?? []);
}

export function selectScenarios(services: object, selection: ScenarioSelection): void {
  for (const [key, option] of Object.entries(selection)) {
    const scenario = listScenarios(services).find((candidate) => candidate.key === key);
    if (!scenario?.options.includes(option)) throw new Error(`Unknown scenario ${key}=${option}`);
    scenario.setState(option);
  }
}
