/** [zone, moment, index among 800 commands, the next local midnight]. Kotlin and TypeScript must both agree. */
export const DAY_VECTORS = [
  ['UTC', '2020-01-01T00:00:00Z', 0, '2020-01-02T00:00:00Z'],
  ['UTC', '2019-12-31T23:59:59Z', 799, '2020-01-01T00:00:00Z'],
  ['UTC', '2022-03-11T12:00:00Z', 0, '2022-03-12T00:00:00Z'],
  ['Pacific/Kiritimati', '2020-01-01T10:00:00Z', 1, '2020-01-02T10:00:00Z'],
  ['Pacific/Pago_Pago', '2020-01-01T10:00:00Z', 799, '2020-01-01T11:00:00Z'],
  ['Asia/Kathmandu', '2027-01-05T18:14:59Z', 161, '2027-01-05T18:15:00Z'],
  ['Asia/Kathmandu', '2027-01-05T18:15:00Z', 162, '2027-01-06T18:15:00Z'],
  // Days of 23 and 25 hours.
  ['Europe/London', '2027-03-28T00:00:00Z', 243, '2027-03-28T23:00:00Z'],
  ['Europe/London', '2027-03-28T23:00:00Z', 244, '2027-03-29T23:00:00Z'],
  ['Europe/London', '2027-10-31T23:30:00Z', 460, '2027-11-01T00:00:00Z'],
  // Here the clocks go forward at midnight, so the next day begins at 01:00.
  ['America/Santiago', '2022-09-10T12:00:00Z', 183, '2022-09-11T04:00:00Z'],
];
