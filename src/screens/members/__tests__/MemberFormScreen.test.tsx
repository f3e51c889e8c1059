import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  buildId,
  buildMember,
  buildPage,
  createErrorReply,
  createFakeApi,
  createFakeServices,
  NETWORK_FAILURE,
  renderScreen,
  TEST_BRANCH,
} from '../../../test-utils';
import type { FakeHandlers, FakeServices } from '../../../test-utils';
import { MemberFormScreen } from '../form/MemberFormScreen';

const member = buildMember();

function createApi(handlers: FakeHandlers = {}) {
  return createFakeApi({
    listMembers: buildPage([]),
    listVisitors: buildPage([]),
    getMember: member,
    createMember: member,
    updateMember: member,
    replaceMemberPhoto: member,
    ...handlers,
  });
}

async function fillNewMember(handlers?: FakeHandlers, services?: FakeServices) {
  const context = await renderScreen(MemberFormScreen, {
    api: createApi(handlers),
    services,
  });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ada Okafor');
  fireEvent.changeText(screen.getByLabelText('Phone'), '(415) 555-0132');
  return context;
}

function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole('button', { name }));
}

async function fillNewMemberWithPhoto(handlers?: FakeHandlers) {
  const services = createFakeServices({
    photoLibrary: { pickPhoto: async () => 'AAAA' },
  });
  const context = await fillNewMember(handlers, services);
  await pressButton('Add photo');
  await pressButton('Choose from library');
  await screen.findByText('Change photo', {}, { timeout: 3000 });
  return context;
}

describe('a new member', () => {
  it('is saved with an E.164 number in the selected branch', async () => {
    const { api } = await fillNewMember();

    await pressButton(/^Save/);

    await screen.findByText('Ada added');
    expect(api.getRequests('createMember')[0].body).toMatchObject({
      name: 'Ada Okafor',
      phone: '+14155550132',
      email: null,
      branchId: TEST_BRANCH.id,
    });
  });

  it('leads to Sell plan', async () => {
    const { api, onNavigate } = await fillNewMember();

    await pressButton(/^Save/);

    await screen.findByText('Ada added');
    const { id } = api.getRequests('createMember')[0].body as { id: string };
    expect(onNavigate.mock.lastCall[0]).toMatchObject({
      type: 'REPLACE',
      payload: { name: 'SellPlan', params: { memberId: id } },
    });
  });

  it('is not sent with an invalid phone number', async () => {
    const { api } = await fillNewMember();
    fireEvent.changeText(screen.getByLabelText('Phone'), '12345');

    await pressButton(/^Save/);

    expect(await screen.findByText(/^Check this number/)).toBeOnTheScreen();
    expect(api.getRequests('createMember')).toEqual([]);
  });

  it('is retried with the same id after a network failure', async () => {
    const { api } = await fillNewMember({ createMember: NETWORK_FAILURE });
    await pressButton(/^Save/);
    await screen.findByText(/^No connection/);
    api.setHandlers({ createMember: member });

    await pressButton(/^Save/);

    await screen.findByText('Ada added');
    const [first, second] = api.getRequests('createMember');
    expect(second.body).toEqual(first.body);
  });

  it('is updated when an earlier attempt was saved with other details', async () => {
    const { api } = await fillNewMember({
      createMember: createErrorReply(409, 'idempotency_conflict'),
    });

    await pressButton(/^Save/);

    await screen.findByText('Ada added');
    expect(api.getRequests('updateMember')[0].body).toEqual(
      api.getRequests('createMember')[0].body,
    );
  });

  it('shows a refused biometric ID beside its field', async () => {
    await fillNewMember({
      createMember: createErrorReply(422, 'invalid_field', {
        biometricId: 'is taken',
      }),
    });

    await pressButton(/^Save/);

    expect(
      await screen.findByText('Another member of this branch has this ID.'),
    ).toBeOnTheScreen();
  });

  it('gets a warning when another member has the phone number', async () => {
    await fillNewMember({ listMembers: buildPage([member]) });

    expect(
      await screen.findByText('Ben Okafor has this number'),
    ).toBeOnTheScreen();
  });

  it('gets a warning when a member of an inaccessible branch has the phone number', async () => {
    await fillNewMember({ listVisitors: buildPage([member]) });

    expect(
      await screen.findByText('Ben Okafor has this number'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('View')).toBeNull();
  });
});

describe('the photo', () => {
  it('is uploaded after the member is saved', async () => {
    const { api } = await fillNewMemberWithPhoto();

    await pressButton(/^Save/);

    await screen.findByText('Ada added');
    expect(api.getRequests('replaceMemberPhoto')[0].body).toEqual({
      base64: 'AAAA',
    });
  });

  it('stays in the form when its upload fails', async () => {
    const { onNavigate } = await fillNewMemberWithPhoto({
      replaceMemberPhoto: NETWORK_FAILURE,
    });

    await pressButton(/^Save/);

    expect(await screen.findByText(/but the photo isn’t/)).toBeOnTheScreen();
    expect(onNavigate).not.toHaveBeenCalled();
  });

  it('is skipped when camera access is denied', async () => {
    const services = createFakeServices();
    jest.mocked(services.camera.requestPermission).mockResolvedValue(false);
    const { api } = await fillNewMember({}, services);
    await pressButton('Add photo');
    await pressButton('Take photo');
    await screen.findByText('Camera access is off', {}, { timeout: 3000 });

    await pressButton(/^Save/);

    await screen.findByText('Ada added');
    expect(api.getRequests('replaceMemberPhoto')).toEqual([]);
  });
});

describe('an existing member', () => {
  it('keeps the unchanged fields and photo', async () => {
    const savedMember = buildMember({
      email: 'ben@example.com',
      birthDate: '1990-04-02',
      biometricId: '0042',
      photoId: buildId(1),
    });
    const api = createApi({
      getMember: savedMember,
      getPhoto: { base64: 'AAAA' },
    });
    await renderScreen(MemberFormScreen, {
      api,
      params: { memberId: member.id },
    });
    fireEvent.changeText(
      await screen.findByLabelText('Name'),
      'Benjamin Okafor',
    );

    await pressButton('Save changes');

    await waitFor(() =>
      expect(screen.getByText('Changes saved')).toBeOnTheScreen(),
    );
    expect(api.getRequests('updateMember')[0].body).toMatchObject({
      name: 'Benjamin Okafor',
      phone: member.phone,
      email: 'ben@example.com',
      birthDate: '1990-04-02',
      biometricId: '0042',
    });
    expect(api.getRequests('deleteMemberPhoto')).toEqual([]);
  });
});
