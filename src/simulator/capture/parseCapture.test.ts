import {parseCapture} from '@/simulator/capture/parseCapture';

const header = (changes = {}) =>
  JSON.stringify({
    capture: 1,
    start: '2026-03-16T00:00:00.000Z',
    profile: 'em38',
    ...changes,
  });

test('a capture saved on Windows, with blank lines, capitals, spaced hex and nulls, reads as a clean one', () => {
  const clean = `${header()}\n{"t":5,"bytes":"54ff"}\n{"t":9,"fix":{"lat":1,"lon":2}}`;
  const messy = `\ufeff${header({note: 'x', profile: ' EM38', mode: 'Vertical'})}\r\n\r\n {"t":"5","bytes":"54 ff"}\r\n{"t":9.0,"fix":{"lat":1,"lon":2,"altM":null,"accuracyM":null,"time":null}}\r\n`;

  expect(parseCapture(messy)).toEqual(parseCapture(clean));
  expect(parseCapture(clean).header).toMatchObject({
    baud: 19200,
    mode: 'vertical',
    intervalMs: 1000,
    minAccuracyM: 5,
  });
});

test.each([
  ['', /line 1: the capture is empty/],
  ['{"t":1,"bytes":"54"}', /line 1: the first line must be the header/],
  [header({capture: 2}), /reads only "capture":1/],
  [header({profile: 'em31'}), /profile must be one of .*em38, dualem1s/],
  [header({start: '16/03/2026'}), /start must be an ISO time/],
  [header({intervalMs: 50}), /intervalMs must be .* 100/],
  [header({factors: {a7: 0.125}}), /factors\.a7 must be one of/],
  [header({factors: {'0xa7': -1}}), /keyed by flag byte/],
])('the header %j is refused', (text, message) => {
  expect(() => parseCapture(text)).toThrow(message);
});

test.each([
  ['{"t":20,"bytes":"54"', /not valid UTF-8 JSON/],
  ['[20]', /expected a JSON object/],
  ['{"bytes":"54"}', /t must be a number/],
  ['{"t":9,"bytes":"54"}', /t must never decrease/],
  ['{"t":1e12,"bytes":"54"}', /t is past the limit of 2 days/],
  ['{"t":20,"bytes":"5g"}', /bytes must be pairs of hex/],
  ['{"t":20,"byte":"54"}', /no known event among t, byte/],
  ['{"t":20,"fix":{"lat":91,"lon":0}}', /fix\.lat must be .* 90/],
  ['{"t":20,"fix":{"lat":1}}', /fix\.lon is a required/],
  ['{"t":20,"usb":"pull"}', /usb must be one of/],
  ['{"t":20,"power":{"level":80}}', /power\.level must be .* 1/],
  [
    '{"t":20,"settings":{"minAccuracy":8}}',
    /settings must hold minAccuracyM or factors/,
  ],
])('the event %s is refused by its line number', (line, message) => {
  const parse = () =>
    parseCapture(`${header()}\n{"t":10,"bytes":""}\n\n${line}`);
  expect(parse).toThrow(new RegExp(`^line 4: ${message.source}`));
});
