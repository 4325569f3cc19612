import { readTableChecksums } from './databaseState.js';
import { AREAS, ROUTE_CASES } from './fixture.js';
import { buildRequests, sendAndRollBack, sendRequest } from './requests.js';
import { ALL_VIEWERS, EXCLUDED_VIEWERS, SIGNED_IN_VIEWERS } from './viewers.js';

export const isRead = ({ route }) => route.startsWith('GET ');

const listItems = ({ getItems }, data) => getItems?.(data) ?? [data].flat();

/**
 * An output is something that a viewer received: its `text`, and the `items` in it, each of which
 * describes one thing. `requestText` holds what the viewer sent, and therefore already knew.
 */
const toOutput = (routeCase, request, viewerName, response) => ({
  routeCase,
  request,
  viewerName,
  response,
  source: `${routeCase.route} (${response.status})`,
  requestText: JSON.stringify([request.path, request.body]),
  text: JSON.stringify({ ...response, bytes: response.bytes?.toString('latin1') }),
  items: listItems(routeCase, response.data ?? []).map((item) => JSON.stringify(item)),
});

const sendAsEach = (fixture, routeCase, request, viewerNames) =>
  Promise.all(
    viewerNames.map(async (name) =>
      toOutput(routeCase, request, name, await sendRequest(fixture.viewers[name], request)),
    ),
  );

async function collectReads(fixture, routeCases) {
  const outputs = [];
  for (const routeCase of routeCases) {
    for (const request of buildRequests(fixture, routeCase)) {
      outputs.push(...(await sendAsEach(fixture, routeCase, request, ALL_VIEWERS)));
    }
  }
  await fixture.world.jobsDone();
  return outputs;
}

/** Sends a write for real as each viewer who is not `allowed`, and rolls it back for the others. */
async function collectWrite(fixture, routeCase) {
  const { world, viewers } = fixture;
  const { allowed = ALL_VIEWERS } = routeCase;
  const denied = ALL_VIEWERS.filter((name) => !allowed.includes(name));
  const outputs = [];

  const before = await readTableChecksums(world.ctx);
  for (const request of buildRequests(fixture, routeCase)) {
    outputs.push(...(await sendAsEach(fixture, routeCase, request, denied)));
    const calls = allowed.map((name) => ({ viewer: viewers[name], request }));
    const results = await sendAndRollBack(world, calls);
    outputs.push(
      ...allowed.map((name, index) => toOutput(routeCase, request, name, results[index].response)),
    );
  }
  const after = await readTableChecksums(world.ctx);
  const changedTables = Object.keys(after).filter((table) => after[table] !== before[table]);
  return { outputs, changedTables };
}

function collectMails({ world, viewers, mailsBeforeWithdrawal }) {
  return SIGNED_IN_VIEWERS.flatMap((viewerName) => {
    const wasAllowedThen = (mail) =>
      EXCLUDED_VIEWERS.includes(viewerName) && mailsBeforeWithdrawal.includes(mail);
    return world.mailbox.messages
      .filter((mail) => mail.to === viewers[viewerName].email && !wasAllowedThen(mail))
      .map((mail) => toPushedOutput(viewerName, `e-mail "${mail.subject}"`, mail));
  });
}

function toPushedOutput(viewerName, source, payload) {
  const text = JSON.stringify(payload);
  return { viewerName, source, requestText: '', text, items: [text] };
}

/** Calls every case as every viewer. Returns all `outputs`, and `changedTables` by write case. */
export async function collectOutputs(fixture) {
  const outputs = await collectReads(fixture, ROUTE_CASES.filter(isRead));
  // Reads create notifications too, so the list is read again after them.
  const notificationCases = ROUTE_CASES.filter(({ route }) => route === 'GET /notifications');
  outputs.push(...(await collectReads(fixture, notificationCases)));

  const changedTables = new Map();
  for (const routeCase of ROUTE_CASES.filter((routeCase) => !isRead(routeCase))) {
    const result = await collectWrite(fixture, routeCase);
    outputs.push(...result.outputs);
    changedTables.set(routeCase, result.changedTables);
  }

  await fixture.world.jobsDone();
  outputs.push(...collectMails(fixture));
  for (const area of AREAS) {
    for (const { viewerName, source, payload } of (await area.collectEvents?.(fixture)) ?? []) {
      outputs.push(toPushedOutput(viewerName, source, payload));
    }
  }
  return { outputs, changedTables };
}
