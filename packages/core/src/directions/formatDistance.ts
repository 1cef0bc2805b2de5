/** "40 m" below a kilometre, to the nearest 10 m; then "1.2 km". */
export function formatDistance(distanceMeters: number): string {
  const roundedMeters = Math.max(10, Math.round(distanceMeters / 10) * 10);
  return roundedMeters < 1000 ? `${roundedMeters} m` : `${(distanceMeters / 1000).toFixed(1)} km`;
}
