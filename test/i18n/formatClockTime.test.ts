import { formatClockTime } from '../../src/i18n/formatTime';

const NOW = Date.parse('2027-01-11T15:00:00Z');

beforeEach(() => {
  formatClockTime(NOW, NOW);
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, options));
});

afterEach(() => jest.restoreAllMocks());

test('reuses the format for another time of the same day', () => {
  formatClockTime(NOW + 60_000, NOW);

  expect(Intl.DateTimeFormat).not.toHaveBeenCalled();
});

test('constructs a new format after a time zone change', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60);

  formatClockTime(NOW, NOW);

  expect(Intl.DateTimeFormat).toHaveBeenCalledTimes(1);
});
