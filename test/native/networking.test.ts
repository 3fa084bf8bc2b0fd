import NativeFormData from 'react-native/Libraries/Network/FormData';
import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';
import NativeXMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: { addListener: jest.fn(() => ({ remove: jest.fn() })), sendRequest: jest.fn() },
}));

// axios chooses its adapter from the globals that exist when it loads.
Object.assign(globalThis, { FormData: NativeFormData, XMLHttpRequest: NativeXMLHttpRequest });
const { createHttpClient } = jest.requireActual('../../src/services/api/httpClient');
const { networkTransport } = jest.requireActual('../../src/services/api/transport');
const client = createHttpClient({ serverUrl: 'https://lintel.test', transport: networkTransport });

function setNativeResponse(body: string) {
  const sendRequest = jest.mocked(RCTNetworking.sendRequest).mockReset();
  sendRequest.mockImplementation((...parameters) => {
    const requestId = 1;
    parameters.find(parameter => typeof parameter === 'function')(requestId);
    const listeners = Object.fromEntries(jest.mocked(RCTNetworking.addListener).mock.calls);
    listeners.didReceiveNetworkResponse([requestId, 200, {}]);
    listeners.didReceiveNetworkData([requestId, body]);
    listeners.didCompleteNetworkResponse([requestId, '', false]);
  });
  return sendRequest;
}

// Android rejects a multipart body that has any other Content-Type.
test('a multipart upload leaves the Content-Type to the native network stack', async () => {
  const sendRequest = setNativeResponse('{}');
  const form = new NativeFormData();
  form.append('file', { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' });

  await client.post('/photos', form);

  const [, , , headers, body] = sendRequest.mock.calls[0];
  expect(body).toBe(form);
  expect(Object.keys(headers)).toEqual(['accept']);
});

test('a binary response arrives byte for byte', async () => {
  const expected = Uint8Array.of(0xff, 0xd8, 0x00, 0x80);
  setNativeResponse(Buffer.from(expected).toString('base64'));

  const { data } = await client.get('/photos/1', { responseType: 'arraybuffer' });

  expect(new Uint8Array(data)).toEqual(expected);
});
