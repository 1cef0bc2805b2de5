export type StationRoutes = {
  Station: { stationId: string };
  BusStop: { stopId: string };
  ArrivalAlerts: undefined;
};

export const stationLinks = { Station: 'station/:stationId', BusStop: 'stop/:stopId' };
