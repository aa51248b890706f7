import { format } from 'node:util';

let messages = [];

beforeEach(() => {
  messages = [];
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...values) => messages.push(format(...values)));
  }
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(
      `The test logged ${messages.length} warnings or errors. The first:\n${messages[0]}`,
    );
  }
});
