// Holds every incident in memory. Each change applies at once and reaches the database through
// the write queue, so no action in an emergency waits for a write or fails with one.
import { findIdleGap } from '@/src/incident/findIdleGap';
import {
  canOpenIncident,
  createIncident,
  type EditableIncidentFields,
  findOpenIncident,
  getNextSequence,
  type Incident,
  type IncidentEvent,
  type NewEvent,
} from '@/src/incident/incident';
import { reconcileEarlyIncidents } from '@/src/incident/reconcileEarlyIncidents';
import type { AppServices } from '@/src/services/AppServices';
import { createStore } from '@/src/state/createStore';

import type { AppDatabase } from './AppDatabase';
import {
  deleteEventRow,
  deleteIncidentRow,
  selectIncidents,
  upsertEvent,
  upsertIncident,
} from './incidentRepository';
import type { WriteQueue } from './WriteQueue';

export class IncidentStore {
  /** Oldest first. */
  readonly incidents = createStore<Incident[]>([]);
  readonly isLoaded = createStore(false);

  constructor(
    private readonly database: AppDatabase,
    private readonly writeQueue: WriteQueue,
    private readonly services: Pick<AppServices, 'clock' | 'createUuid'>,
  ) {}

  async loadIncidents(): Promise<void> {
    const storedIncidents = await this.readStoredIncidents();
    if (this.isLoaded.getState()) return;

    const earlyIncidents = this.incidents.getState();
    const earlyEventIds = earlyIncidents.flatMap(({ events }) => events.map((event) => event.id));
    this.incidents.setState(storedIncidents);
    this.isLoaded.setState(true);
    for (const incident of reconcileEarlyIncidents(this.getOpenIncident(), earlyIncidents)) {
      this.saveIncident(
        incident,
        incident.events.filter((event) => earlyEventIds.includes(event.id)),
      );
    }
  }

  getOpenIncident(): Incident | null {
    return findOpenIncident(this.incidents.getState());
  }

  /** Changes the open incident, opening one first if there is none. */
  updateIncident(changes: Partial<EditableIncidentFields>): Incident {
    const incident = { ...(this.getOpenIncident() ?? this.createEmptyIncident()), ...changes };
    this.saveIncident(incident);
    return incident;
  }

  /** With no incident open, an event either opens one or is dropped; see canOpenIncident. */
  logEvent(newEvent: NewEvent): IncidentEvent | null {
    const openIncident = this.getOpenIncident();
    if (!openIncident && !canOpenIncident(newEvent.kind)) return null;

    const incident = openIncident ?? this.createEmptyIncident();
    const event: IncidentEvent = {
      ...newEvent,
      text: newEvent.text ?? '',
      id: this.services.createUuid(),
      sequence: getNextSequence(incident),
      at: this.services.clock.getTimestamp(),
    };
    this.saveIncident({ ...incident, events: [...incident.events, event] }, [event]);
    return event;
  }

  /** Undoes an event of the open incident. */
  removeEvent(eventId: string): void {
    const incident = this.getOpenIncident();
    if (!incident?.events.some((event) => event.id === eventId)) return;
    this.publishIncident({
      ...incident,
      events: incident.events.filter((event) => event.id !== eventId),
    });
    this.writeQueue.enqueue((connection) => deleteEventRow(connection, eventId));
  }

  closeIncident(): void {
    const incident = this.getOpenIncident();
    if (incident) this.saveIncident({ ...incident, closedAt: this.services.clock.getTimestamp() });
  }

  /**
   * Closes the open incident because it concerns someone else. Events logged after an idle gap
   * belong to the new casualty, so they move to a new incident.
   */
  closeIncidentForNewCasualty(): void {
    const incident = this.getOpenIncident();
    if (!incident) return;
    const now = this.services.clock.getTimestamp();
    const laterEvents = findIdleGap(incident, now.epochMs)?.laterEvents ?? [];
    if (!laterEvents.some((event) => event.kind !== 'location')) {
      this.closeIncident();
      return;
    }
    const earlierEvents = incident.events.filter((event) => !laterEvents.includes(event));
    this.saveIncident({ ...incident, closedAt: now, events: earlierEvents });
    this.saveIncident(
      { ...this.createEmptyIncident(), startedAt: laterEvents[0].at, events: laterEvents },
      laterEvents,
    );
  }

  deleteIncident(incidentId: string): void {
    this.incidents.setState(this.incidents.getState().filter(({ id }) => id !== incidentId));
    this.writeQueue.enqueue((connection) => deleteIncidentRow(connection, incidentId));
  }

  private async readStoredIncidents(): Promise<Incident[]> {
    try {
      return await this.database.read(selectIncidents);
    } catch {
      // The file may hold an open incident, beside which the unique index rejects a new one.
      await this.database.fallBackToMemory();
      return [];
    }
  }

  private createEmptyIncident(): Incident {
    return createIncident(this.services.createUuid(), this.services.clock.getTimestamp());
  }

  private publishIncident(incident: Incident): void {
    const otherIncidents = this.incidents.getState().filter(({ id }) => id !== incident.id);
    this.incidents.setState([...otherIncidents, incident]);
  }

  private saveIncident(incident: Incident, newEvents: IncidentEvent[] = []): void {
    this.publishIncident(incident);
    // loadIncidents saves early changes, once it knows whether a stored incident is open.
    if (!this.isLoaded.getState()) return;

    this.writeQueue.enqueue(
      async (connection) => {
        // The database rejects events of a closed incident, so closedAt is written last.
        await upsertIncident(connection, { ...incident, closedAt: null });
        for (const event of newEvents) await upsertEvent(connection, incident.id, event);
        if (incident.closedAt) await upsertIncident(connection, incident);
      },
      newEvents.map((event) => event.id),
    );
  }
}
