import { getSnoozeTarget } from '../../../src/triage/threads/snoozeTargets';

// jest.config.js sets the time zone to New York, where daylight saving starts on 14 March 2027.
test.each([
  ['oneHour', '2027-01-13T09:41-05:00', '2027-01-13T10:41-05:00'],
  ['threeHours', '2027-01-13T22:30-05:00', '2027-01-14T01:30-05:00'],
  ['tomorrow', '2027-01-13T00:10-05:00', '2027-01-14T09:00-05:00'],
  ['nextMonday', '2027-01-17T23:00-05:00', '2027-01-18T09:00-05:00'],
  ['nextMonday', '2027-01-18T08:00-05:00', '2027-01-25T09:00-05:00'],
  ['threeHours', '2027-03-14T00:30-05:00', '2027-03-14T04:30-04:00'],
  ['tomorrow', '2027-03-13T18:00-05:00', '2027-03-14T09:00-04:00'],
  ['nextMonday', '2027-11-05T18:00-04:00', '2027-11-08T09:00-05:00'],
])('resolves %s from %s to %s', (option, now, expected) => {
  expect(getSnoozeTarget(option, Date.parse(now))).toBe(Date.parse(expected));
});
