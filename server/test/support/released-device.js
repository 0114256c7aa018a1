/**
 * What a device held under an earlier release, for a server at a new address: the recorded cache and queue, and a
 * sign-in under the keys that release used. Its clock is set to the recording's day.
 */
export function storedByRelease({ at, deviceId, rows, secrets }, serverUrl, { shop, member, token, refreshToken }) {
  return {
    rows: [
      ...rows.map(([key, value]) => [key.replace(/^[^|]+/, serverUrl), value]),
      [`${serverUrl}|clock`, String(Date.parse(at) - Date.now())],
      ['device', JSON.stringify({ id: deviceId, serverUrl, locale: 'en', paper: 'roll' })],
      ['session', JSON.stringify({ serverUrl, shopId: shop.id, memberId: member.id })],
    ],
    secrets: [...secrets, ['tokens', JSON.stringify({ token, refreshToken })]],
  };
}
