/** The event with its cab's newest ping. Once the alert is taken up, the cab is followed through its booking. */
export function withLastPing({ presence }, event) {
  const ping = event.cab && !event.acknowledgedAt && presence.lastPing(event.cab.driverId, event.bookingId);
  return ping && ping.at > (event.lastPing?.at ?? '') ? { ...event, lastPing: ping } : event;
}

export const dispatchViewOfSos = (services, event) => ({ ...withLastPing(services, event), remindAt: undefined });
