import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../test-utils';
import { ErrorDescriberContext, ListRow, QueryList, QueryView, Text } from '..';
import type { ErrorDescription, ListState, QueryState } from '..';

const OFFLINE: ErrorDescription = { kind: 'offline', message: 'No connection' };
const FAILED: ErrorDescription = { kind: 'failed', message: 'Server fault' };
const UNAVAILABLE: ErrorDescription = {
  kind: 'unavailable',
  message: 'Deleted',
};

const describeError = (error: unknown) => error as ErrorDescription;

describe('QueryView', () => {
  function renderQuery(query: Partial<QueryState<string>>) {
    return renderWithProviders(
      <ErrorDescriberContext value={describeError}>
        <QueryView query={{ isFetching: false, refetch: jest.fn(), ...query }}>
          {name => <Text>{name}</Text>}
        </QueryView>
      </ErrorDescriberContext>,
    );
  }

  it('shows the skeleton while a failed query is retried', async () => {
    await renderQuery({ error: FAILED, isFetching: true });

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  it('refetches on Retry', async () => {
    const refetch = jest.fn();
    await renderQuery({ error: OFFLINE, refetch });

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  it('marks cached data as stale when a refetch fails', async () => {
    await renderQuery({ currentData: 'Ben', error: FAILED });

    expect(screen.getByText('Ben')).toBeOnTheScreen();
    expect(screen.getByText('Couldn’t load the latest')).toBeOnTheScreen();
  });

  it('hides cached data that is no longer available', async () => {
    await renderQuery({ currentData: 'Ben', error: UNAVAILABLE });

    expect(screen.queryByText('Ben')).toBeNull();
  });
});

describe('QueryList', () => {
  const renderRow = (name: string) => <ListRow title={name} />;

  function renderList(list: Partial<ListState<string>>) {
    return renderWithProviders(
      <ErrorDescriberContext value={describeError}>
        <QueryList
          list={{
            items: undefined,
            isFetching: false,
            refetch: jest.fn(),
            ...list,
          }}
          getKey={name => name}
          renderItem={renderRow}
          getSectionKey={name => name[0]}
          renderSectionHeader={name => <Text role="heading">{name[0]}</Text>}
          empty={<Text>Nobody</Text>}
        />
      </ErrorDescriberContext>,
    );
  }

  it('shows the skeleton before the first page', async () => {
    await renderList({ isFetching: true });

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
  });

  it('shows the empty state for a loaded list without items', async () => {
    await renderList({ items: [] });

    expect(screen.getByText('Nobody')).toBeOnTheScreen();
  });

  it('shows the offline state when the first page is unreachable', async () => {
    await renderList({ error: OFFLINE });

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('keeps loaded rows when a later request fails', async () => {
    await renderList({ items: ['Ben'], error: FAILED });

    expect(screen.getByText('Ben')).toBeOnTheScreen();
  });

  it('draws one heading for each section', async () => {
    await renderList({ items: ['Aisha', 'Ana', 'Ben'] });

    expect(screen.getAllByRole('heading')).toHaveLength(2);
  });
});
