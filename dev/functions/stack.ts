import { initializeApp } from 'firebase-admin/app';
import { projectId, urlsFrom } from '../addresses';
import { now } from '../clock';
import type { Outside } from '../standIns/outside';
import { createDevWorld } from '../world';

/** The dev world of the running emulators. Its webhooks travel over HTTP, as a vendor's would. */
export function joinStack(appName?: string) {
  const urls = urlsFrom(Number(process.env.TIDYPENNY_PORT));
  const app = initializeApp(
    { projectId, serviceAccountId: `dev@${projectId}.invalid` },
    appName,
  );

  const deliver: Outside['deliver'] = async (name, request) => {
    const headers = new Headers({ 'content-type': 'text/plain' });
    for (const [header, value] of Object.entries(request.headers)) {
      if (value !== undefined) {
        headers.set(header, String(value));
      }
    }
    const response = await fetch(`${urls.functions}/${name}${request.url}`, {
      method: 'POST',
      headers,
      body: request.rawBody,
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const body = await (isJson ? response.json() : response.text());
    return { status: response.status, body: body || undefined };
  };

  const outside = { now, baseUrl: urls.functions, deliver };
  return { ...createDevWorld(app, outside), app, deliver, urls };
}
