import ICAL from 'ical.js';

/** Parses `text` with ical.js, and expands the first `count` occurrences of each event. */
export function expandIcs(text, count) {
  return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent').map((component) => {
    const event = new ICAL.Event(component);
    const trigger = component.getFirstSubcomponent('valarm').getFirstPropertyValue('trigger');
    const iterator = event.iterator();
    const occurrences = Array.from({ length: count }, () => {
      const { startDate, endDate } = event.getOccurrenceDetails(iterator.next());
      const alarm = new Date((startDate.toUnixTime() + trigger.toSeconds()) * 1000);
      return { start: startDate.toJSDate(), end: endDate.toJSDate(), alarm };
    });
    const { uid, summary, sequence, startDate } = event;
    return { uid, summary, sequence, zone: startDate.zone.tzid, occurrences };
  });
}
