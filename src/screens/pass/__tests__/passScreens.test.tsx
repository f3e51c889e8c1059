import { act, screen } from '@testing-library/react-native';
import type { Member } from '../../../api';
import {
  buildAttendance,
  buildMember,
  buildUser,
  createErrorReply,
  createFakeApi,
  createFakeServices,
  pressButton,
  renderScreen,
  TEST_NOW,
} from '../../../test-utils';
import type { FakeHandlers } from '../../../test-utils';
import { PassScreen } from '../PassScreen';
import { ScanPassScreen } from '../ScanPassScreen';

const TOKEN = 'frontrack:Zm9vYmFyZm9vYmFyZm9vYg';
const MEMBER = buildMember();

function buildHolder(member: Member | null) {
  const { id, name, photoId, status, planPhase } = MEMBER;
  return { visitor: { id, name, photoId, status, planPhase }, member };
}

async function renderScanner(handlers: FakeHandlers = {}) {
  const { api, services } = await renderScreen(ScanPassScreen, {
    api: createFakeApi({
      previewCheckInToken: buildHolder(MEMBER),
      recordCheckIn: ({ body }) =>
        buildAttendance({ id: (body as { id: string }).id }),
      ...handlers,
    }),
  });
  await screen.findByText('Point the camera at a pass');
  const scanCode = (text: string) =>
    act(async () => {
      (services.camera.QrScanner as jest.Mock).mock.lastCall[0].onScan(text);
    });
  return { api, scanCode };
}

beforeEach(() => jest.setSystemTime(TEST_NOW));

describe('PassScreen', () => {
  const createOptions = () => ({
    params: { memberId: MEMBER.id },
    user: buildUser({ role: 'member', members: [MEMBER] }),
    services: createFakeServices(),
    api: createFakeApi({
      getCheckInToken: { token: TOKEN },
      reissueCheckInToken: { token: 'frontrack:new' },
    }),
  });

  it('shows the stored pass after a restart without a connection', async () => {
    const options = createOptions();
    await renderScreen(PassScreen, options);
    await screen.findByLabelText('Pass of Ben Okafor');
    screen.unmount();
    options.api.setReachable(false);

    await renderScreen(PassScreen, options);

    expect(
      await screen.findByLabelText('Pass of Ben Okafor'),
    ).toBeOnTheScreen();
  });

  it('reissues the pass only after confirmation', async () => {
    const { api } = await renderScreen(PassScreen, createOptions());
    await pressButton('Get a new pass');
    expect(api.getRequests('reissueCheckInToken')).toHaveLength(0);

    await pressButton('Replace pass');

    expect(api.getRequests('reissueCheckInToken')).toHaveLength(1);
  });
});

describe('ScanPassScreen', () => {
  it('checks in once while the same pass stays in view', async () => {
    const { api, scanCode } = await renderScanner();

    for (let second = 0; second < 6; second += 1) {
      await scanCode(TOKEN);
      await act(() => jest.advanceTimersByTimeAsync(1000));
    }

    expect(screen.getByText('Checked in')).toBeOnTheScreen();
    expect(api.getRequests('recordCheckIn').map(({ body }) => body)).toEqual([
      expect.objectContaining({ memberId: MEMBER.id, checkInToken: TOKEN }),
    ]);
  });

  it('clears the result when the check-in is undone', async () => {
    const { scanCode } = await renderScanner({
      undoCheckIn: buildAttendance(),
    });
    await scanCode(TOKEN);

    await pressButton('Undo');

    expect(
      await screen.findByText('Point the camera at a pass'),
    ).toBeOnTheScreen();
  });

  it('admits a member of another branch', async () => {
    const { scanCode } = await renderScanner({
      previewCheckInToken: buildHolder(null),
    });

    await scanCode(TOKEN);

    expect(await screen.findByText('Checked in')).toBeOnTheScreen();
    expect(screen.getByText('Visiting from another branch')).toBeOnTheScreen();
  });

  it('offers the override when the holder has no active plan', async () => {
    const { scanCode } = await renderScanner({
      recordCheckIn: createErrorReply(409, 'no_active_plan'),
    });

    await scanCode(TOKEN);

    expect(await screen.findByText('Check in anyway')).toBeOnTheScreen();
  });

  it('reports a replaced pass', async () => {
    const { scanCode } = await renderScanner({
      previewCheckInToken: createErrorReply(404, 'not_found'),
    });

    await scanCode(TOKEN);

    expect(await screen.findByText('This pass isn’t valid')).toBeOnTheScreen();
  });

  it('sends no request for a QR code that is not a pass', async () => {
    const { api, scanCode } = await renderScanner();

    await scanCode('https://example.com');

    expect(screen.getByText('Not a member’s pass')).toBeOnTheScreen();
    expect(api.getRequests('previewCheckInToken')).toHaveLength(0);
  });

  it('leads to the settings when the camera is denied', async () => {
    const services = createFakeServices();
    jest.mocked(services.camera.requestPermission).mockResolvedValue(false);
    await renderScreen(ScanPassScreen, { services });

    await pressButton('Open settings');

    expect(services.externalApps.openAppSettings).toHaveBeenCalledTimes(1);
  });
});
