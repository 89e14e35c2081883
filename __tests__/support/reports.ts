export const HOME = { lat: 51.501, lon: -0.142 };
const METRES_PER_DEGREE = 111_194.93;

export const north = (metres) => ({ lat: HOME.lat + metres / METRES_PER_DEGREE, lon: HOME.lon });

export const SPEC_EXAMPLE =
  '{"deviceId":"356938035643809","ts":"2025-03-02T08:14:05Z","lat":51.501,"lon":-0.142,"speedKph":27.4,"headingDeg":90,"batteryPct":64,"accelMs2":-3.8,"lateralMs2":1.1,"ignition":true,"event":"none"}';

export const range = (from, to, step = 1) =>
  Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, index) => from + index * step);

/** Report makers whose times are seconds after `zero`. */
export function reportsFrom(zero) {
  const parked = (second, fields) => ({
    ts: new Date(zero + second * 1000).toISOString(),
    ...HOME,
    speedKph: 0,
    headingDeg: 0,
    batteryPct: 80,
    accelMs2: 0,
    lateralMs2: 0,
    ignition: false,
    event: 'none',
    ...fields,
  });
  const moving = (second, speedKph, fields) =>
    parked(second, { speedKph, ignition: true, ...fields });
  return {
    zero,
    parked,
    moving,
    tamper: (second, fields) => parked(second, { event: 'tamper', ...fields }),
    powerCut: (second, fields) => parked(second, { event: 'powerCut', ...fields }),
    /** North from home at 18 km/h, which is 5 m/s. */
    ride: (from, to, fields = () => ({})) =>
      range(from, to, 5).map((second) =>
        moving(second, 18, { ...north(second * 5), ...fields(second) }),
      ),
    secondOf: (date) => (date.getTime() - zero) / 1000,
  };
}
