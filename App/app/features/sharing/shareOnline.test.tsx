import { shareMemo } from '@dev/testing/sharing';

test('Share online uploads the recording with its title', async () => {
  const { server } = await shareMemo();

  expect(server.liveShares()).toMatchObject([
    { title: 'One pill', words: 'One pill' },
  ]);
});
