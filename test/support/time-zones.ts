import fc from "fast-check";

/** Both sides of the date line, half-hour offsets, and zones whose clocks change at midnight. */
export const anyZone = fc.constantFrom(
  "Asia/Shanghai",
  "Asia/Urumqi",
  "Europe/London",
  "America/Los_Angeles",
  "America/Santiago",
  "America/Havana",
  "Australia/Lord_Howe",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
);

export const anyInstant = fc.date({
  min: new Date("2026-01-01"),
  max: new Date("2035-01-01"),
  noInvalidDate: true,
});

/** Runs `read` with the process's clock in another time zone. */
export function inZone(zone, read) {
  const before = process.env.TZ;
  process.env.TZ = zone;
  try {
    return read();
  } finally {
    if (before === undefined) delete process.env.TZ;
    else process.env.TZ = before;
  }
}
