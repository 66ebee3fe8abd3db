// Sets up and inspects server data through the public API. Each flow builds its own company.
import {randomUUID} from 'node:crypto';
import {TEST_PASSWORD} from '../../dev/test-logins';
import {API_URL} from './addresses';

const sendRequest = async (method, path, body, headers) => {
  const response = await fetch(API_URL + path, {
    method,
    headers: {'Content-Type': 'application/json', ...headers},
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  }
  return text && JSON.parse(text);
};

const createActor = fields => {
  const headers = {
    Authorization: `Bearer ${fields.token}`,
    ...(fields.membershipId && {'X-Membership-Id': fields.membershipId}),
  };
  const bindMethod = method => (path, body) =>
    sendRequest(method, path, body, headers);
  return {
    ...fields,
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
    listItems: async path =>
      (await sendRequest('GET', path, undefined, headers)).items,
  };
};

const joinMembership = (user, {id, orgId, orgName}) =>
  createActor({...user, membershipId: id, orgId, orgName});

export const generateEmail = () =>
  `user-${randomUUID().slice(0, 8)}@example.com`;

export const getLatestCode = async identifier => {
  const messages = await sendRequest('GET', '/dev/messages');
  const message = messages.find(
    ({to, text}) => to === identifier && /^\d{6} /.test(text),
  );
  return message.text.slice(0, 6);
};

export const createUser = async name => {
  const identifier = generateEmail();
  await sendRequest('POST', '/auth/otp', {identifier});
  const code = await getLatestCode(identifier);
  const {token, user} = await sendRequest('POST', '/auth/login', {
    identifier,
    code,
  });
  const actor = createActor({identifier, token, userId: user.id});
  await actor.patch('/me', {name, password: TEST_PASSWORD});
  return actor;
};

/** Returns a user of the demo data, in its first workspace. */
export const getDemoActor = async identifier => {
  const {token, user} = await sendRequest('POST', '/auth/login', {
    identifier,
    password: TEST_PASSWORD,
  });
  const actor = createActor({identifier, token, userId: user.id});
  const [membership] = await actor.listItems('/memberships');
  return joinMembership(actor, membership);
};

export const createAdmin = async (
  name = 'Sunfield Foods',
  timeZone = 'Asia/Kolkata',
) => {
  const user = await createUser('Head Office');
  const company = await user.post('/companies', {
    name,
    currency: 'INR',
    timeZone,
  });
  return joinMembership(user, {
    id: company.membershipId,
    orgId: company.id,
    orgName: name,
  });
};

export const addMember = async (
  inviter,
  role,
  {orgId = inviter.orgId, user} = {},
) => {
  const member = user ?? (await createUser(`Test ${role}`));
  const invite = await inviter.post('/invites', {
    identifier: member.identifier,
    role,
    orgId,
  });
  return joinMembership(
    member,
    await member.post(`/memberships/${invite.id}/accept`),
  );
};
