import NativeFormData from 'react-native/Libraries/Network/FormData';

const FILE_PART = { uri: 'file:///documents/photos/a.jpg', name: 'a.jpg', type: 'image/jpeg' };

/** Returns the HTTP client on a phone's FormData and on an XMLHttpRequest that passes itself to `onSend`. */
function createPhoneClient(onSend) {
  globalThis.FormData = NativeFormData;
  globalThis.XMLHttpRequest = class {
    headers = {};
    onloadend = null;
    open() {}
    getAllResponseHeaders = () => '';
    setRequestHeader(name, value) {
      this.headers[name] = value;
    }
    send(body) {
      this.body = body;
      onSend(this);
    }
  };
  // axios chooses its transport when it loads.
  jest.resetModules();
  return require('./httpClient').createHttpClient({ apiUrl: 'https://api.invalid', httpAdapter: 'xhr' });
}

async function uploadFile() {
  const onSend = jest.fn((request) => Object.assign(request, { status: 201, responseText: '{}' }).onloadend());
  const data = new NativeFormData();
  data.append('file', FILE_PART);
  await createPhoneClient(onSend)({ method: 'POST', url: '/photos', data });
  return onSend.mock.lastCall[0];
}

it("hands an upload to the phone as the file's URI", async () => {
  const { body } = await uploadFile();

  expect(body.getParts()).toMatchObject([{ fieldName: 'file', ...FILE_PART }]);
});

it("leaves an upload's Content-Type to the phone, which adds the boundary", async () => {
  const { headers } = await uploadFile();

  expect(Object.keys(headers)).toEqual(['Accept']);
});

it('reports a timeout after 15 seconds', async () => {
  const onSend = jest.fn((request) => request.ontimeout());

  await expect(createPhoneClient(onSend)({ url: '/tasks' })).rejects.toMatchObject({ status: 0, code: 'timeout' });
  expect(onSend.mock.lastCall[0].timeout).toBe(15_000);
});
