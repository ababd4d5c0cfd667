import { parseTelemetryCsv } from '../../dev/simulator/telemetryCsv';

const END_TIME = Date.parse('2027-01-09T12:00:00Z');

it('sorts the rows and shifts the last one to endTime', () => {
  const csv = 'ts,tempC\n2020-06-04T08:00:10Z,61\n2020-06-04T08:00:00Z,60\n';

  expect(parseTelemetryCsv(csv, 'SN-1', END_TIME)).toEqual([
    { serialNo: 'SN-1', ts: '2027-01-09T11:59:50.000Z', tempC: 60 },
    { serialNo: 'SN-1', ts: '2027-01-09T12:00:00.000Z', tempC: 61 },
  ]);
});

it('distinguishes an empty cell from 0', () => {
  const csv = 'ts,tempC,currentA,isAirFilterBlocked\n2020-06-04T08:00:00Z,,0,0\n';

  expect(parseTelemetryCsv(csv, 'SN-1', END_TIME)).toEqual([
    { serialNo: 'SN-1', ts: '2027-01-09T12:00:00.000Z', currentA: 0, isAirFilterBlocked: false },
  ]);
});

it.each([
  ['ts,tempC\n2020-06-04T08:00:00Z,hot', 'Row 2: tempC is "hot"'],
  ['ts,tempC\n04/06/2020,60', 'Row 2: ts is "04/06/2020"'],
  ['time,temperature\n2020-06-04T08:00:00Z,60', 'Expected rows with the column ts'],
])('refuses %j', (csv, expectedMessage) => {
  expect(() => parseTelemetryCsv(csv, 'SN-1', END_TIME)).toThrow(expectedMessage);
});
