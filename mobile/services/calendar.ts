export type DeviceCalendar = object;

export const phoneCalendar: DeviceCalendar = {};
