/** The `demo-` prefix tells Firebase's tools that no real project stands behind it. */
export const projectId = 'demo-tidypenny';
export const loopback = '127.0.0.1';
export const defaultPort = 5173;

/** Every port of a stack follows from the app's, so one setting moves them all. */
export function portsFrom(app: number) {
  return {
    app,
    functions: app + 1,
    firestore: app + 2,
    auth: app + 3,
    websocket: app + 4,
    hub: app + 5,
    logging: app + 6,
    eventarc: app + 7,
    tasks: app + 8,
  };
}

export function urlsFrom(appPort: number) {
  const ports = portsFrom(appPort);
  return {
    app: `http://${loopback}:${ports.app}`,
    functions: `http://${loopback}:${ports.functions}/${projectId}/us-central1`,
    firestore: `http://${loopback}:${ports.firestore}`,
    auth: `http://${loopback}:${ports.auth}`,
  };
}
