export interface SetupStep {
  text: string;
  /** Values to type exactly. */
  settings?: readonly { label: string; value: string }[];
}

const ENROLLMENT_STEP: SetupStep = {
  text: 'Enrol each member on the terminal, and save that user ID as their biometric ID. An unknown ID appears under Unmatched, ready to link.',
};

/** ADMS runs over plain HTTP, so a server behind HTTPS is reached on port 80. */
export function listAdmsSteps(serverUrl: string): SetupStep[] {
  const [, scheme, host, port = '80'] =
    /^(https?):\/\/(\[.+\]|[^:/]+)(?::(\d+))?/.exec(serverUrl) ?? [];
  return [
    { text: 'Connect the terminal to your network by cable or Wi-Fi.' },
    {
      text: 'On the terminal, open Menu › Comm. › Cloud Server Setting (or ADMS) and enter:',
      settings: [
        { label: 'Server mode', value: 'ADMS' },
        { label: 'Server address', value: host },
        { label: 'Server port', value: scheme === 'http' ? port : '80' },
        { label: 'HTTPS', value: 'Off' },
      ],
    },
    { text: 'Restart the terminal. It connects and sets its own clock.' },
    ENROLLMENT_STEP,
  ];
}

export function listKeySteps(serverUrl: string): SetupStep[] {
  return [
    { text: 'Give the key to whoever installs the terminal.' },
    {
      text: 'They set it to send each punch as JSON:',
      settings: [
        { label: 'POST to', value: `${serverUrl}/device/punch` },
        { label: 'Fields', value: 'deviceKey, biometricId, timestamp' },
      ],
    },
    ENROLLMENT_STEP,
  ];
}

/** The text file that carries a new key to the installer. */
export function formatKeyFile(serverUrl: string, deviceKey: string): string {
  const body = {
    deviceKey,
    biometricId: '42',
    timestamp: new Date().toISOString(),
  };
  return `POST ${serverUrl}/device/punch
Content-Type: application/json

${JSON.stringify(body, null, 2)}
`;
}
