import express, { type ErrorRequestHandler } from 'express';
import { onRequest } from 'firebase-functions/https';
import { Parents } from '../../domain/records/family';
import { Reader } from '../../functions/src/core/reader';
import type { World } from '../../functions/src/core/world';
import { sweep } from '../../functions/src/schedule/sweep';
import { clockOffset, setClock } from '../clock';
import { demoLogins, demoSignIn } from '../demo/logins';
import type { StandIns } from '../standIns';
import { nextMilestone } from './milestones';

type Control = (...args: unknown[]) => unknown;

const showError: ErrorRequestHandler = (error, _request, response, _next) => {
  response.status(500).type('text').send(error.message);
};

/** What the console page, and the app's dev entries, use to play the outside world. */
export function createDevConsole(world: World, standIns: StandIns) {
  const routes = express();

  routes.get('/clock', (_request, response) => {
    response.json({ result: clockOffset() });
  });
  routes.post('/clock', (request, response) => {
    setClock(request.body.to);
    response.json({ result: clockOffset() });
  });
  routes.post('/milestone', async (request, response) => {
    const { name, familyId } = request.body;
    response.json({ result: await nextMilestone(world, name, familyId) });
  });
  routes.post('/number', async (request, response) => {
    const { familyId, userId } = request.body;
    const parent = await new Reader(world, familyId).get(Parents, userId);
    response.json({ result: parent?.phone });
  });
  routes.get('/demo', async (_request, response) => {
    response.json({ result: (await demoLogins(world))?.familyCode });
  });
  routes.post('/demo', async (request, response) => {
    response.json({ result: await demoSignIn(world, request.body.who) });
  });
  routes.post('/sweep', async (_request, response) => {
    response.json({ result: await sweep(world) });
  });

  for (const [standIn, controls] of Object.entries(standIns.controls)) {
    for (const [name, control] of Object.entries(controls)) {
      routes.post(`/controls/${standIn}/${name}`, async (request, response) => {
        response.json({ result: await (control as Control)(...request.body) });
      });
    }
  }

  for (const [name, page] of Object.entries(standIns.pages)) {
    routes.all(`/pages/${name}`, async ({ method, query, body }, response) => {
      response.send(await page({ method, params: { ...query, ...body } }));
    });
  }

  return onRequest({ cors: true }, routes.use(showError));
}
