import { format } from 'node:util';

const messages: string[] = [];

// A test that expects output replaces the implementation:
// jest.spyOn(console, 'error').mockImplementation(() => {}).
beforeEach(() => {
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      messages.push(`console.${method}: ${format(...values)}`);
    });
  }
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.splice(0).join('\n')}`);
  }
});
