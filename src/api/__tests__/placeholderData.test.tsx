import { skipToken } from '@reduxjs/toolkit/query';
import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import {
  api,
  MUTABLE_TAGS,
  omitPlaceholder,
  PlaceholderDataProvider,
  useGetMemberQuery,
  usePagedList,
  usePreviewClosureQuery,
} from '..';
import {
  advanceTime,
  buildMember,
  buildPage,
  createErrorReply,
  createFakeApi,
  createTestStore,
} from '../../test-utils';
import type { FakeHandlers } from '../../test-utils';

const outdatedMember = buildMember({ balance: '40.00' });
const currentMember = buildMember({ balance: '0.00' });
const closurePeriod = {
  branchId: outdatedMember.branchId,
  startDate: '2027-01-12',
  endDate: '2027-01-12',
};

function useMember(isMounted: boolean) {
  return useGetMemberQuery(isMounted ? { id: outdatedMember.id } : skipToken);
}

function useMemberList(isMounted: boolean) {
  return usePagedList('listMembers', isMounted ? {} : skipToken);
}

/** Loads the query, invalidates it while it is not mounted, and mounts it again. */
async function remountInvalidated<Result>(
  useQuery: (isMounted: boolean) => Result,
  laterHandlers: FakeHandlers = {},
) {
  const { store, api: fakeApi } = await createTestStore({
    api: createFakeApi({
      getMember: outdatedMember,
      listMembers: buildPage([outdatedMember]),
      previewClosure: {
        bookedMemberCount: 1,
        coveredMemberCount: 1,
        slotCount: 1,
      },
    }),
  });
  const { result, rerender } = renderHook(useQuery, {
    initialProps: true,
    wrapper: ({ children }: { children: ReactNode }) => (
      <Provider store={store}>
        <PlaceholderDataProvider>{children}</PlaceholderDataProvider>
      </Provider>
    ),
  });
  await advanceTime(100);
  rerender(false);
  store.dispatch(api.util.invalidateTags([...MUTABLE_TAGS]));
  await advanceTime(100);
  fakeApi.setHandlers(laterHandlers);
  rerender(true);
  return result;
}

afterEach(() => advanceTime(100));

it('returns the last response of an invalidated query at once', async () => {
  const result = await remountInvalidated(useMember);

  expect(result.current.currentData).toEqual(outdatedMember);
});

it('replaces the placeholder with the response', async () => {
  const result = await remountInvalidated(useMember, {
    getMember: currentMember,
  });

  await advanceTime(100);

  expect(omitPlaceholder(result.current).currentData).toEqual(currentMember);
});

it('drops the placeholder when the request fails', async () => {
  const result = await remountInvalidated(useMember, {
    getMember: createErrorReply(500, 'internal'),
  });

  await advanceTime(100);

  expect(result.current.currentData).toBeUndefined();
});

it('omits the placeholder for a form', async () => {
  const result = await remountInvalidated(useMember);

  expect(omitPlaceholder(result.current).currentData).toBeUndefined();
});

it('returns the last first page of an invalidated list at once', async () => {
  const result = await remountInvalidated(useMemberList);

  expect(result.current).toMatchObject({
    items: [outdatedMember],
    hasPlaceholder: true,
  });
});

it('has no placeholder for a preview', async () => {
  const result = await remountInvalidated(isMounted =>
    usePreviewClosureQuery(isMounted ? { closurePeriod } : skipToken),
  );

  expect(result.current.currentData).toBeUndefined();
});
