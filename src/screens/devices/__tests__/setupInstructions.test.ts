import { listAdmsSteps } from '../setupInstructions';

it.each([
  ['https://gym.example.com:8443/api', 'gym.example.com', '80'],
  ['http://192.168.1.20:8080', '192.168.1.20', '8080'],
])('derives the ADMS settings from %s', (serverUrl, host, port) => {
  expect(listAdmsSteps(serverUrl)[1].settings).toEqual(
    expect.arrayContaining([
      { label: 'Server address', value: host },
      { label: 'Server port', value: port },
    ]),
  );
});
