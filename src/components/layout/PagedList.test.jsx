import { configureStore } from '@reduxjs/toolkit';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { Provider } from 'react-redux';
import { suspendRequest } from '../../../tests/support/createFakeApi';
import { buildProblem } from '../../../tests/support/fixtures';
import { pressButton } from '../../../tests/support/renderApp';
import { baseApi, disposeQueries } from '../../api/baseApi';
import { definePagedQuery } from '../../api/pagination';
import { refetchActiveQueries } from '../../api/refetchActiveQueries';
import { connectivitySlice } from '../../store/connectivitySlice';
import { Text } from '../ui/Text';
import { PagedList } from './PagedList';

const SERVER_ERROR = buildProblem(500, 'internal_error');

const { useGetRowsInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    getRows: build.infiniteQuery(definePagedQuery(() => ({ url: '/rows' }))),
  }),
});

function RowList() {
  return (
    <PagedList
      query={useGetRowsInfiniteQuery()}
      renderItem={({ item }) => <Text>{item.id}</Text>}
      empty={<Text>No rows</Text>}
    />
  );
}

function buildPage(id, nextCursor = null) {
  return { items: [{ id }], nextCursor };
}

let sendRequest;
let store;

beforeEach(() => {
  sendRequest = jest.fn(suspendRequest);
  store = configureStore({
    reducer: { api: baseApi.reducer, connectivity: connectivitySlice.reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { sendRequest } },
      }).concat(baseApi.middleware),
  });
});

afterEach(() => store.dispatch(disposeQueries()));

function renderList() {
  render(
    <Provider store={store}>
      <RowList />
    </Provider>,
  );
}

function refreshList() {
  return act(async () =>
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
  );
}

test('shows a skeleton until the first page arrives', () => {
  renderList();

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('shows the empty state for an empty collection', async () => {
  sendRequest.mockResolvedValueOnce({ items: [], nextCursor: null });

  renderList();

  expect(await screen.findByText('No rows')).toBeOnTheScreen();
});

test('retries a failed next page with its cursor', async () => {
  sendRequest
    .mockResolvedValueOnce(buildPage('first', 'cursor-1'))
    .mockRejectedValueOnce(SERVER_ERROR)
    .mockResolvedValueOnce(buildPage('second'));
  renderList();

  await pressButton('Retry');

  expect(await screen.findByText('second')).toBeOnTheScreen();
  expect(screen.getByText('first')).toBeOnTheScreen();
  expect(sendRequest).toHaveBeenLastCalledWith({
    url: '/rows',
    params: { cursor: 'cursor-1' },
  });
});

test('completes a refresh after the first page', async () => {
  sendRequest
    .mockResolvedValueOnce(buildPage('first', 'cursor-1'))
    .mockResolvedValueOnce(buildPage('second'))
    .mockResolvedValueOnce(buildPage('newest', 'cursor-2'));
  renderList();
  await screen.findByText('second');

  await refreshList();

  expect(await screen.findByText('newest')).toBeOnTheScreen();
});

test('keeps the rows and says so when a refresh fails', async () => {
  sendRequest
    .mockResolvedValueOnce(buildPage('first'))
    .mockRejectedValueOnce(SERVER_ERROR);
  renderList();
  await screen.findByText('first');

  await refreshList();

  expect(await screen.findByText(/^Couldn't refresh/)).toBeOnTheScreen();
  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('keeps the later pages while an automatic refetch is in flight', async () => {
  sendRequest
    .mockResolvedValueOnce(buildPage('first', 'cursor-1'))
    .mockResolvedValueOnce(buildPage('second'))
    .mockResolvedValueOnce(buildPage('first', 'cursor-1'));
  renderList();
  await screen.findByText('second');

  await act(async () => store.dispatch(refetchActiveQueries()));

  await waitFor(() => expect(sendRequest).toHaveBeenCalledTimes(4));
  expect(screen.getByText('second')).toBeOnTheScreen();
});
