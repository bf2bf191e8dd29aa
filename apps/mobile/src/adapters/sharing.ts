// Only this entry point opens the event sheet without access to the user's calendars.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform, Share } from 'react-native';
import type { Sharing } from '../services/sharing';

export const nativeSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async openEventEditor({ title, startMs, endMs, timeZone, locationText, notes }) {
    const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
    if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return 'denied';
    await createEventInCalendarAsync({
      title,
      notes,
      location: locationText,
      startDate: new Date(startMs),
      endDate: new Date(endMs),
      // Calendars know IANA names, but not a fixed offset such as "UTC+2".
      ...(timeZone.includes('/') && { timeZone }),
    });
    return 'opened';
  },
};
