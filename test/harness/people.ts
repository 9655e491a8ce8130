import supertest from 'supertest';
import { LANDMARKS } from '../../dev/town/landmarks.ts';

let phonesUsed = 0;

export function newPhone() {
  phonesUsed += 1;
  return `+447400${String(phonesUsed).padStart(6, '0')}`;
}

/** Calls `server.url` as the token's holder. Each call gives a supertest request. */
export function callerOf(server, token) {
  const call = (method) => (path, body) => {
    const request = supertest(server.url)[method](path).send(body);
    request.set({ ...server.headers });
    return token ? request.auth(token, { type: 'bearer' }) : request;
  };
  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  return Object.fromEntries(methods.map((method) => [method, call(method)]));
}

/** The body of a request that must succeed. */
export async function bodyOf(request) {
  const { ok, status, body, text } = await request;
  if (!ok) throw new Error(`${request.method} ${request.url} answered ${status}: ${text}`);
  return body;
}

export const itemsOf = async (request) => (await bodyOf(request)).items;

/** How a request was turned down. */
export async function refusalOf(request) {
  const { status, body } = await request;
  return { status, ...body.error };
}

async function addUser(server, details) {
  const request = callerOf(server).post('/dev/users', { phone: newPhone(), ...details });
  const { token, user } = await bodyOf(request);
  return { ...user, token, ...callerOf(server, token) };
}

export const addParent = (server, details) =>
  addUser(server, { role: 'parent', name: 'Maya Evans', ...details });

export const addDriver = (server, details) =>
  addUser(server, { role: 'driver', name: 'Sam Okafor', ...details });

export const addAgent = (server, details) =>
  addUser(server, { role: 'agent', name: 'Jo Price', ...details });

/** The child turns nine in the year that the parent joined, whichever clock the server keeps. */
export function addChild(parent, details) {
  const birthDate = `${new Date(parent.createdAt).getUTCFullYear() - 9}-05-04`;
  return bodyOf(parent.post('/children', { name: 'Ari Evans', birthDate, ...details }));
}

export const addPlace = (parent, address) => bodyOf(parent.post('/places', address));

/** A parent with one child, a home and a school. */
export async function addFamily(server, { home = LANDMARKS.home, school = LANDMARKS.school } = {}) {
  const parent = await addParent(server);
  return {
    parent,
    child: await addChild(parent),
    home: await addPlace(parent, home),
    school: await addPlace(parent, school),
  };
}

/** The user's notices of one kind. */
export async function noticesOf(user, kind) {
  const notices = await itemsOf(user.get('/notifications?limit=100'));
  return notices.filter((notice) => notice.kind === kind);
}
