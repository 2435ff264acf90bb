// The title bar that every step of an import shares. It says whose dives these are.
export interface ImportHeading {
  title: string;
  eyebrow: string;
}

export function createImportHeading(title: string, incidentId: string | undefined): ImportHeading {
  return { title, eyebrow: incidentId ? 'Casualty’s dives' : 'Your dive log' };
}
