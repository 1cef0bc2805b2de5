export type StatusRoutes = {
  LineStatus: { lineId: string };
};

export const statusLinks = { LineStatus: 'line/:lineId' };
