// The same names on the package's root type-check, but throw.
import * as Calendar from 'expo-calendar/legacy';
import { Linking, Platform } from 'react-native';

export interface EventDetails {
  title: string;
  startDate: Date;
  endDate: Date;
  /** Empty for none: Android leaves a field that is null as it was. */
  location: string;
}

export interface StoredEvent {
  id: string;
  notes: string | null;
}

/** The phone's calendar. All but the first three need the permission. */
export interface DeviceCalendar {
  isAllowed(): Promise<boolean>;
  askToAllow(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Gives the event's id, or null when no calendar on the phone can be written to. */
  add(event: EventDetails & { notes: string }): Promise<string | null>;
  read(id: string): Promise<StoredEvent | null>;
  within(from: Date, to: Date): Promise<StoredEvent[]>;
  change(id: string, details: EventDetails): Promise<void>;
  remove(id: string): Promise<void>;
}

/** The main one first. Without the entity type, iOS would want access to reminders too. */
async function writableCalendarIds(): Promise<string[]> {
  const rank = ({ isVisible, isPrimary }: Calendar.Calendar): number =>
    (isVisible ? 2 : 0) + (isPrimary ? 1 : 0);
  return (await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT))
    .filter(({ allowsModifications }) => allowsModifications)
    .sort((a, b) => rank(b) - rank(a))
    .map(({ id }) => id);
}

export const phoneCalendar: DeviceCalendar = {
  isAllowed: async () => (await Calendar.getCalendarPermissionsAsync()).granted,
  askToAllow: async () => (await Calendar.requestCalendarPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),

  async add(event) {
    const [mainId] = await writableCalendarIds();
    if (!mainId) return null;
    // Only iOS has a calendar that the person chose for new events.
    const calendarId = Platform.OS === 'ios' ? (await Calendar.getDefaultCalendarAsync()).id : mainId;
    return Calendar.createEventAsync(calendarId, { ...event, availability: Calendar.Availability.BUSY });
  },

  // Both platforms reject an id that they do not hold.
  read: (id) => Calendar.getEventAsync(id).catch(() => null),

  async within(from, to) {
    const calendarIds = await writableCalendarIds();
    return calendarIds.length > 0 ? Calendar.getEventsAsync(calendarIds, from, to) : [];
  },

  async change(id, details) {
    // An update drops the alarms that it is not given again, and on iOS the notes and availability too.
    const { alarms, notes, availability } = await Calendar.getEventAsync(id);
    await Calendar.updateEventAsync(id, {
      ...details,
      alarms: alarms ?? [],
      notes,
      availability,
      allDay: false,
    });
  },

  remove: (id) => Calendar.deleteEventAsync(id),
};
