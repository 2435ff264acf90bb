// Keeps every plan in memory. A change shows only once it is committed.
import type { ActionPlan } from '@/src/plans/actionPlan';
import type { SqlConnection } from '@/src/services/DatabaseDriver';
import { createStore } from '@/src/state/createStore';

import type { AppDatabase } from './AppDatabase';
import { deletePlanRow, selectPlans, upsertPlan } from './planRepository';

export interface PlanListState {
  status: 'loading' | 'failed' | 'ready';
  plans: ActionPlan[];
}

export class PlanStore {
  readonly state = createStore<PlanListState>({ status: 'loading', plans: [] });

  constructor(private readonly database: AppDatabase) {}

  async loadPlans(): Promise<void> {
    try {
      this.state.setState({ status: 'ready', plans: await this.database.read(selectPlans) });
    } catch {
      this.state.setState({ status: 'failed', plans: [] });
    }
  }

  savePlan(plan: ActionPlan): Promise<void> {
    return this.commitChange((connection) => upsertPlan(connection, plan));
  }

  deletePlan(planId: string): Promise<void> {
    return this.commitChange((connection) => deletePlanRow(connection, planId));
  }

  private async commitChange(
    applyChange: (connection: SqlConnection) => Promise<void>,
  ): Promise<void> {
    const plans = await this.database.write(async (connection) => {
      await applyChange(connection);
      return selectPlans(connection);
    });
    this.state.setState({ status: 'ready', plans });
  }
}
