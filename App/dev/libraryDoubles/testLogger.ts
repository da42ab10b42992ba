/** The logger that adapter tests hand in. It is cleared before each test. */
const log = { warn: jest.fn(), error: jest.fn() };

beforeEach(() => {
  log.warn.mockClear();
  log.error.mockClear();
});

export default log;
