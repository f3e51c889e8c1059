/**
 * Every permission is granted unless it was denied with
 * `localStorage.setItem('frontrack.permission.camera', 'denied')`.
 */
export function isPermissionGranted(permissionName: string): boolean {
  return (
    localStorage.getItem(`frontrack.permission.${permissionName}`) !== 'denied'
  );
}
