/** Sends and fetches photo files as a signed-in user, without a phone. */
interface ServerAddress {
  url: string;
}

export function putPhotoFile(
  server: ServerAddress,
  { token }: { token: string },
  photoId: string,
  content: Uint8Array,
): Promise<Response> {
  return fetch(`${server.url}/photos/${photoId}/file`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'image/jpeg' },
    body: new Uint8Array(content),
  });
}

export function getPhotoFile(
  server: ServerAddress,
  { token }: { token: string },
  photoId: string,
  variant = 'full',
): Promise<Response> {
  return fetch(`${server.url}/photos/${photoId}/file?variant=${variant}`, {
    headers: { authorization: `Bearer ${token}` },
  });
}
