let hasPrompted = false;

// expo-location is not used here, because on the web it accepts a cached fix of any age.
export const getPosition = () =>
  new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      { enableHighAccuracy: true, maximumAge: 0, timeout: 3000 },
    );
  });

/** Browsers prompt on the first position request. The prompt is not modal, so it is not awaited. */
export async function preparePosition() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state !== 'prompt' || hasPrompted) return;
  hasPrompted = true;
  getPosition();
}
