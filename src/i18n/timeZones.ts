import allZones from '@vvo/tzdb/time-zones-names.json';
import { t } from 'i18next';
import { en } from './en';

const usZones = en.family.zone.us;
const isInUs = (zone: string): zone is keyof typeof usZones => zone in usZones;

/** "Eastern Time (New York)", or "Buenos Aires (America)" outside the US. */
export function zoneName(zone: string): string {
  if (isInUs(zone)) {
    return t(`family.zone.us.${zone}`);
  }
  const [region = zone, ...places] = zone.replaceAll('_', ' ').split('/');
  return places.length > 0 ? `${places.pop()} (${region})` : region;
}

const lettersOf = (text: string) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');

/** The zones whose name holds what was typed. Until something is, those of the US. */
export function zonesMatching(typed: string): string[] {
  const letters = lettersOf(typed);
  return letters
    ? allZones.filter(zone =>
        lettersOf(zoneName(zone) + zone).includes(letters),
      )
    : Object.keys(usZones);
}
