let minute = {start: NaN, text: ''};

/** `Date`'s ISO text, several times faster for times that come in order. */
export const isoTime = (time: number) => {
  const start = Math.floor(time / 60_000) * 60_000;
  if (start !== minute.start) {
    minute = {
      start,
      text: new Date(start).toISOString().slice(0, -'00.000Z'.length),
    };
  }
  const digits = String(100_000 + time - start);
  return `${minute.text}${digits.slice(1, 3)}.${digits.slice(3, 6)}Z`;
};
