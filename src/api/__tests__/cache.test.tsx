import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { api, usePagedList } from '..';
import type { Me } from '..';
import {
  buildId,
  buildMember,
  createErrorReply,
  createFakeApi,
  createTestStore,
  NETWORK_FAILURE,
} from '../../test-utils';

const PAGE_SIZE = 2;

/** Serves `names` in keyset pages. `createBranch` stands for any write. */
async function renderMemberList(names: string[]) {
  const fakeApi = createFakeApi({
    createBranch: { id: buildId(1), name: 'Harbour' },
    listMembers: ({ params }) => {
      const remaining = names.filter(
        name => name > String(params.cursor ?? ''),
      );
      return {
        items: remaining.slice(0, PAGE_SIZE).map(name => buildMember({ name })),
        nextCursor:
          remaining.length > PAGE_SIZE ? remaining[PAGE_SIZE - 1] : null,
      };
    },
  });
  const { store } = await createTestStore({ api: fakeApi });
  const { result, rerender } = renderHook(
    (search: string) => usePagedList('listMembers', { search }),
    {
      initialProps: '',
      wrapper: ({ children }: { children: ReactNode }) => (
        <Provider store={store}>{children}</Provider>
      ),
    },
  );
  await waitFor(() => expect(result.current.isLoading).toBe(false));

  const runAndSettle = (action: () => unknown) =>
    act(async () => {
      action();
      await jest.advanceTimersByTimeAsync(100);
    });
  return {
    fakeApi,
    result,
    getNames: () => result.current.items?.map(member => member.name),
    loadMore: () => runAndSettle(result.current.loadMore),
    search: async (text: string) => {
      rerender(text);
      await runAndSettle(() => {});
    },
    sendWrite: () =>
      runAndSettle(() =>
        store.dispatch(
          api.endpoints.createBranch.initiate({
            branchRequest: { name: 'Harbour' },
          }),
        ),
      ),
  };
}

it('appends the next page', async () => {
  const list = await renderMemberList(['B', 'C', 'D']);

  await list.loadMore();

  expect(list.getNames()).toEqual(['B', 'C', 'D']);
});

it('requests nothing after the last page', async () => {
  const list = await renderMemberList(['B']);

  await list.loadMore();

  expect(list.fakeApi.getRequests('listMembers')).toHaveLength(1);
});

it('reloads the loaded pages without a gap after a write', async () => {
  const names = ['B', 'C', 'D'];
  const list = await renderMemberList(names);
  await list.loadMore();

  names.unshift('A');
  await list.sendWrite();

  expect(list.getNames()).toEqual(['A', 'B', 'C', 'D']);
});

it('reloads after a write whose response was lost', async () => {
  const names = ['B'];
  const list = await renderMemberList(names);
  list.fakeApi.setHandlers({ createBranch: NETWORK_FAILURE });

  names.unshift('A');
  await list.sendWrite();

  expect(list.getNames()).toEqual(['A', 'B']);
});

it('does not reload after a write that fails validation', async () => {
  const list = await renderMemberList(['B']);
  list.fakeApi.setHandlers({
    createBranch: createErrorReply(422, 'invalid_field'),
  });

  await list.sendWrite();

  expect(list.fakeApi.getRequests('listMembers')).toHaveLength(1);
});

it('keeps the loaded items when the next page fails', async () => {
  const list = await renderMemberList(['B', 'C', 'D']);
  list.fakeApi.setHandlers({ listMembers: NETWORK_FAILURE });

  await list.loadMore();

  expect(list.getNames()).toEqual(['B', 'C']);
  expect(list.result.current.error).toMatchObject({
    code: 'network_unreachable',
  });
});

it('drops the previous items when a new search fails', async () => {
  const list = await renderMemberList(['B']);
  list.fakeApi.setHandlers({ listMembers: NETWORK_FAILURE });

  await list.search('z');

  expect(list.getNames()).toBeUndefined();
});

it('reports a response that violates its schema', async () => {
  const { store } = await createTestStore({
    api: createFakeApi({ getMe: { id: 'not a UUID' } as Me }),
  });

  const { error } = await store.dispatch(api.endpoints.getMe.initiate());

  expect(error).toMatchObject({ code: 'invalid_response' });
});
