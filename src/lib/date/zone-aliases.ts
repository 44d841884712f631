// A device can know a zone by only one of its names. Hermes on iOS, for example, accepts
// Asia/Kolkata only while that is the device's zone.
const EQUIVALENT_ZONE_NAMES = [
  ["Africa/Asmara", "Africa/Asmera"],
  ["America/Anchorage", "US/Alaska"],
  ["America/Argentina/Buenos_Aires", "America/Buenos_Aires"],
  ["America/Chicago", "US/Central"],
  ["America/Denver", "US/Mountain"],
  ["America/Indiana/Indianapolis", "America/Indianapolis"],
  ["America/Los_Angeles", "US/Pacific"],
  ["America/New_York", "US/Eastern"],
  ["America/Nuuk", "America/Godthab"],
  ["America/Phoenix", "US/Arizona"],
  ["Asia/Ho_Chi_Minh", "Asia/Saigon"],
  ["Asia/Kathmandu", "Asia/Katmandu"],
  ["Asia/Kolkata", "Asia/Calcutta"],
  ["Asia/Yangon", "Asia/Rangoon"],
  ["Atlantic/Faroe", "Atlantic/Faeroe"],
  ["Etc/UTC", "UTC"],
  ["Europe/Kyiv", "Europe/Kiev"],
  ["Pacific/Honolulu", "US/Hawaii"],
];

/** The zone's other name, or `timeZone` if it has none. */
export function getZoneAlias(timeZone: string): string {
  const names = EQUIVALENT_ZONE_NAMES.find((pair) => pair.includes(timeZone));
  return names?.find((name) => name !== timeZone) ?? timeZone;
}
