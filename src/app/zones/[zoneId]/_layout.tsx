export { ZoneLayout as default } from '../../../screens/zoneHome/ZoneLayout';

/** A screen that a link opens has the zone's tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
