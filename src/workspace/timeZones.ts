import * as v from 'valibot';
import { WorkspaceSettings } from '../../domain/workspaceSettings';

// Hermes cannot list the zones it knows, so these are offered and any other can be typed.
const CITIES = {
  Asia: 'Shanghai Hong_Kong Macau Taipei Singapore Kuala_Lumpur Manila Tokyo Seoul Bangkok Jakarta Ho_Chi_Minh Dhaka Kolkata Karachi Dubai Riyadh',
  Australia: 'Perth Adelaide Brisbane Sydney',
  Pacific: 'Auckland Honolulu',
  Europe: 'London Lisbon Paris Berlin Amsterdam Madrid Rome Athens Istanbul Moscow',
  Africa: 'Lagos Cairo Johannesburg Nairobi',
  America: 'New_York Toronto Chicago Mexico_City Denver Los_Angeles Vancouver Bogota Sao_Paulo',
};

const OFFERED = Object.entries(CITIES).flatMap(([area, cities]) =>
  cities.split(' ').map((city) => `${area}/${city}`),
);

export interface ZoneChoice {
  id: string;
  /** In the reader's language, such as China Standard Time. */
  name: string;
  clock: string;
}

function describe(id: string, language: string, now: Date): ZoneChoice {
  const named = new Intl.DateTimeFormat(language, { timeZone: id, timeZoneName: 'long' });
  return {
    id,
    name: named.formatToParts(now).find(({ type }) => type === 'timeZoneName')?.value ?? '',
    clock: now.toLocaleTimeString('en-GB', { timeZone: id, hour: '2-digit', minute: '2-digit' }),
  };
}

export function zoneLabel(id: string): string {
  return id.replaceAll('_', ' ');
}

/** Gives a search over the offered zones, the current one first. */
export function zoneFinder(
  current: string,
  language: string,
  now: Date,
): (query: string) => ZoneChoice[] {
  const zones = [...new Set([current, ...OFFERED, 'UTC'])].map((id) => describe(id, language, now));

  return (query) => {
    const wanted = zoneLabel(query.trim()).toLowerCase();
    const found = zones.filter(({ id, name }) =>
      `${zoneLabel(id)} ${name}`.toLowerCase().includes(wanted),
    );
    const timeZone = query.trim().replaceAll(' ', '_');
    if (found.length > 0 || !v.is(WorkspaceSettings.entries.timeZone, timeZone)) return found;
    const typed = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    return [describe(typed, language, now)];
  };
}
