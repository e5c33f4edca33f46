/**
 * The router decodes the query of a `linuxlearn://` link twice, and throws on a % in it, as in `date +%F`.
 * It takes a plain path as it stands. The development client's own links pass through.
 */
export const redirectSystemPath = ({ path }: { path: string }) =>
  path.replace(/^linuxlearn:\/+(?!\/|expo-development-client)/, '/');
