// The types of an emergency action plan.

/** What a person enters, a sheet prints and its QR code carries. */
export interface PlanFields {
  name: string;
  siteOrVessel: string;
  regionCode: string;
  /** Digits with an optional leading "+". A string, so that "000" keeps its zeros. */
  localNumber: string;
  /** Digits with an optional leading "+". */
  hotlineNumber: string;
  /** This and the next three fields are empty strings when left blank. */
  nearestChamber: string;
  oxygenLocation: string;
  kitLocation: string;
  evacRoute: string;
  /** The boat's working channel. It never replaces distress channel 16. */
  radioChannel?: string;
  callSign?: string;
  mmsi?: string;
  aedLocation?: string;
}

export interface ActionPlan extends PlanFields {
  id: string;
  /** UTC instant of the last revision, in ISO 8601. */
  updatedAt: string;
}

/** A plan on paper: it has no id, and a revision time only if its maker gave one. */
export type SheetPlan = PlanFields & Partial<Pick<ActionPlan, 'updatedAt'>>;
