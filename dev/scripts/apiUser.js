async function listMessages(ports, email) {
  const response = await fetch(`http://127.0.0.1:${ports.mailbox}/?to=${encodeURIComponent(email)}`);
  return response.json();
}

async function findSignInCode(ports, email) {
  const codes = (await listMessages(ports, email)).map(({ text }) => text.match(/ (\d{6})\s/)?.[1]);
  return codes.find(Boolean);
}

/** Signs `email` in on the local server. `user.send(method, path, body)` resolves with the response's JSON. */
async function signInUser(ports, email) {
  const user = {
    email,
    tokens: null,
    async send(method, path, body) {
      const isMultipart = body instanceof FormData;
      const response = await fetch(`http://127.0.0.1:${ports.api}${path}`, {
        method,
        headers: {
          Authorization: `Bearer ${user.tokens?.access_token}`,
          ...(!isMultipart && { 'Content-Type': 'application/json' }),
        },
        body: isMultipart ? body : JSON.stringify(body),
      });
      if (!response.ok) {
        throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
      }
      return response.status === 204 ? null : response.json();
    },
  };
  await user.send('POST', '/auth/code', { email });
  user.tokens = await user.send('POST', '/auth/verify', { email, code: await findSignInCode(ports, email) });
  user.id = (await user.send('GET', '/me')).user.id;
  return user;
}

module.exports = { findSignInCode, listMessages, signInUser };
